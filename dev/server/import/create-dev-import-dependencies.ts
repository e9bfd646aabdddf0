import { toLocalDateTime } from '@planner/core/time/time-zone';
import { fetchTodoistTasks } from '@planner/server/import/fetch-todoist-tasks';
import { fetchDevUserEmail } from '../calendars/create-dev-oauth-dependencies.ts';
import type { DevEnvironment } from '../dev-environment.ts';
import { createSampleAccount, type TodoistAccount, type TodoistRecord } from './todoist-records.ts';

const API_PATH = '/dev/todoist/:email/api/v1';
const MAX_PAGE_SIZE = 200;
const SYNC_COMMENT_LIMIT = 10;

interface ListRequest {
  Params: { email: string };
  Querystring: { cursor?: string; limit?: string; task_id?: string };
}

function selectPage(records: TodoistRecord[], { cursor = '0', limit = '50' }: ListRequest['Querystring']) {
  const endIndex = Number(cursor) + Math.min(Number(limit), MAX_PAGE_SIZE);
  return {
    results: records.slice(Number(cursor), endIndex),
    next_cursor: endIndex < records.length ? String(endIndex) : null,
  };
}

/** Runs the production reader and the SDK against a local fake of Todoist's API. */
export function createDevImportDependencies(environment: DevEnvironment) {
  /** Tests set an account by email address. Any other address has the sample account. */
  const fakeTodoistAccounts = new Map<string, TodoistAccount>();

  function getAccount(email: string): TodoistAccount {
    const today = toLocalDateTime(environment.clock.getNow(), 'UTC').date;
    return fakeTodoistAccounts.get(email) ?? createSampleAccount(today);
  }

  environment.addRoutes((app) => {
    for (const resource of ['projects', 'sections', 'tasks'] as const) {
      app.get<ListRequest>(`${API_PATH}/${resource}`, ({ params, query }) =>
        selectPage(getAccount(params.email)[resource], query),
      );
    }
    app.get<ListRequest>(`${API_PATH}/comments`, ({ params, query }) => {
      const comments = getAccount(params.email).comments.filter(({ item_id }) => item_id === query.task_id);
      return selectPage(comments, query);
    });
    app.post<ListRequest>(`${API_PATH}/sync`, ({ params }) => {
      const commentsByTaskId = Map.groupBy(getAccount(params.email).comments, ({ item_id }) => item_id);
      const notes = [...commentsByTaskId.values()].flatMap((comments) => comments.slice(-SYNC_COMMENT_LIMIT));
      return { full_sync: true, sync_token: 'token', notes };
    });
  });

  return {
    fakeTodoistAccounts,
    fetchTodoistTasks: async (authorizedFetch: typeof fetch) => {
      const email = await fetchDevUserEmail(environment, authorizedFetch);
      const baseUrl = `${environment.loopbackUrl}/dev/todoist/${encodeURIComponent(email)}`;
      return fetchTodoistTasks((url, init) => {
        const { pathname, search } = new URL(new Request(url).url);
        return authorizedFetch(baseUrl + pathname + search, init);
      });
    },
  };
}
