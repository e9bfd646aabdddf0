import { type } from 'arktype';
import { defineEndpoint } from './endpoint.ts';
import { oauthResponseSchema } from './oauth-endpoints.ts';

const todoistTaskSchema = type({
  id: 'string',
  parentId: 'string | null',
  projectName: 'string',
  sectionName: 'string | null',
  content: 'string',
  description: 'string',
  labels: 'string[]',
  /** 4 is the highest. */
  priority: '1 <= number.integer <= 4',
  /** `date` is a date, a floating time or a UTC time. `repeatText` is natural language. */
  due: type({ date: 'string', repeatText: 'string | null', language: 'string' }).or('null'),
  deadline: 'string | null',
  duration: 'string | null',
  createdAt: 'string | null',
  comments: type({ content: 'string', fileName: 'string | null', url: 'string | null' }).array(),
});
export type TodoistTask = typeof todoistTaskSchema.infer;

/** Redeems a `todoist` code, returns the account's open tasks in display order, and releases the grant. */
export const readTodoistAccountEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/import/todoist',
  input: oauthResponseSchema,
  output: type({ tasks: todoistTaskSchema.array() }),
});
