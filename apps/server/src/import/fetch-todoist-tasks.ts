import { TodoistApi, type Comment, type Section, type Task } from '@doist/todoist-sdk';
import type { TodoistTask } from '@planner/core/api/import-endpoints';

const PAGE_SIZE = 200;
/** A full sync may hold only this many of a task's comments. */
const SYNC_COMMENT_LIMIT = 10;

type TaskComment = Pick<Comment, 'content' | 'postedAt' | 'fileAttachment' | 'isDeleted'>;
type PageReader<Item> = (query: {
  cursor: string | null;
  limit: number;
}) => Promise<{ results: Item[]; nextCursor: string | null }>;

function createClient(authorizedFetch: typeof fetch): TodoistApi {
  // The token is empty because authorizedFetch sets the Authorization header.
  return new TodoistApi('', {
    async customFetch(url, init) {
      const response = await authorizedFetch(url, init);
      return {
        ok: response.ok,
        status: response.status,
        statusText: response.statusText,
        headers: Object.fromEntries(response.headers),
        text: () => response.text(),
        json: () => response.json(),
      };
    },
  });
}

async function readAllPages<Item>(readPage: PageReader<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page = await readPage({ cursor, limit: PAGE_SIZE });
    items.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Uses one sync request, because a request for each task would exceed Todoist's rate limit. */
async function readCommentsByTaskId(client: TodoistApi, tasks: Task[]) {
  const { notes = [] } = await client.sync({ syncToken: '*', resourceTypes: ['notes'] });
  const comments: Map<string | undefined, TaskComment[]> = Map.groupBy(notes, (note) => note.itemId);
  for (const { id: taskId } of tasks) {
    if ((comments.get(taskId)?.length ?? 0) >= SYNC_COMMENT_LIMIT) {
      comments.set(taskId, await readAllPages((query) => client.getComments({ ...query, taskId })));
    }
  }
  return comments;
}

/** Returns each project's tasks as Todoist shows and exports them: by section, each before its subtasks. */
function sortTasks(tasks: Task[], sectionsById: Map<string | null, Section>): Task[] {
  const getSectionOrder = (task: Task) =>
    sectionsById.get(task.sectionId)?.sectionOrder ?? Number.MIN_SAFE_INTEGER;
  const taskIds = new Set<string | null>(tasks.map(({ id }) => id));
  const tasksByParentId = Map.groupBy(
    tasks.toSorted(
      (left, right) =>
        left.projectId.localeCompare(right.projectId) ||
        getSectionOrder(left) - getSectionOrder(right) ||
        left.childOrder - right.childOrder,
    ),
    ({ parentId }) => (taskIds.has(parentId) ? parentId : null),
  );
  function listDescendants(parentId: string | null): Task[] {
    return (tasksByParentId.get(parentId) ?? []).flatMap((task) => [task, ...listDescendants(task.id)]);
  }
  return listDescendants(null);
}

function convertComments(comments: TaskComment[]): TodoistTask['comments'] {
  return comments
    .filter((comment) => !comment.isDeleted)
    .sort((left, right) => left.postedAt.getTime() - right.postedAt.getTime())
    .map(({ content, fileAttachment }) => ({
      content,
      fileName: fileAttachment?.fileName ?? null,
      url: fileAttachment?.url ?? null,
    }));
}

/** Returns the open tasks of the active projects. Throws TodoistRequestError when a request fails. */
export async function fetchTodoistTasks(authorizedFetch: typeof fetch): Promise<TodoistTask[]> {
  const client = createClient(authorizedFetch);
  const [projects, sections, tasks] = await Promise.all([
    readAllPages((query) => client.getProjects(query)),
    readAllPages((query) => client.getSections(query)),
    readAllPages((query) => client.getTasks(query)),
  ]);
  const commentsByTaskId = await readCommentsByTaskId(client, tasks);
  const projectNamesById = new Map(projects.map(({ id, name }) => [id, name]));
  const sectionsById = new Map<string | null, Section>(sections.map((section) => [section.id, section]));

  return sortTasks(tasks, sectionsById).map(({ due, duration, ...task }) => ({
    id: task.id,
    parentId: task.parentId,
    projectName: projectNamesById.get(task.projectId) ?? 'Inbox',
    sectionName: sectionsById.get(task.sectionId)?.name ?? null,
    content: task.content,
    description: task.description,
    labels: task.labels,
    priority: task.priority,
    due: due && {
      date: due.datetime ?? due.date,
      repeatText: due.isRecurring ? due.string : null,
      language: due.lang ?? 'en',
    },
    deadline: task.deadline?.date ?? null,
    duration: duration && `${duration.amount} ${duration.unit}`,
    createdAt: task.addedAt?.toISOString() ?? null,
    comments: convertComments(commentsByTaskId.get(task.id) ?? []),
  }));
}
