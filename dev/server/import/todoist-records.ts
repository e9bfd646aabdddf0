import { addDays, type LocalDate } from '@planner/core/time/local-date';

/** A record in the API's wire format. The builders add the fields that the SDK's schemas require. */
export type TodoistRecord = Record<string, unknown>;
export type TodoistAccount = Record<'projects' | 'sections' | 'tasks' | 'comments', TodoistRecord[]>;

const CREATED_AT = '2026-11-02T09:00:00.000000Z';
const COMMON_FIELDS = { description: '', updated_at: CREATED_AT, is_deleted: false, is_collapsed: false };

export function buildProject(fields: TodoistRecord): TodoistRecord {
  return {
    ...COMMON_FIELDS,
    parent_id: null,
    child_order: 0,
    default_order: 0,
    color: 'charcoal',
    view_style: 'list',
    created_at: CREATED_AT,
    can_assign_tasks: false,
    is_archived: false,
    is_favorite: false,
    is_frozen: false,
    is_shared: false,
    ...fields,
  };
}

export function buildSection(fields: TodoistRecord): TodoistRecord {
  return {
    ...COMMON_FIELDS,
    user_id: 'user',
    project_id: 'home',
    section_order: 1,
    added_at: CREATED_AT,
    archived_at: null,
    is_archived: false,
    ...fields,
  };
}

export function buildTask(fields: TodoistRecord): TodoistRecord {
  return {
    ...COMMON_FIELDS,
    user_id: 'user',
    project_id: 'home',
    section_id: null,
    parent_id: null,
    added_by_uid: 'user',
    assigned_by_uid: null,
    responsible_uid: null,
    labels: [],
    due: null,
    deadline: null,
    duration: null,
    checked: false,
    added_at: CREATED_AT,
    completed_at: null,
    priority: 1,
    child_order: 0,
    day_order: -1,
    ...fields,
  };
}

export function buildComment(fields: TodoistRecord): TodoistRecord {
  return {
    posted_at: CREATED_AT,
    posted_uid: 'user',
    file_attachment: null,
    uids_to_notify: null,
    reactions: null,
    is_deleted: false,
    ...fields,
  };
}

export function createSampleAccount(today: LocalDate): TodoistAccount {
  const rentDue = { date: addDays(today, 3), string: 'every month', lang: 'en', is_recurring: true };
  return {
    projects: [
      buildProject({ id: 'inbox', name: 'Inbox', inbox_project: true }),
      buildProject({ id: 'home', name: 'Home' }),
    ],
    sections: [buildSection({ id: 'bills', name: 'Bills' })],
    tasks: [
      buildTask({ id: 'passport', content: 'Renew the passport', project_id: 'inbox' }),
      buildTask({ id: 'photos', content: 'Take photos', project_id: 'inbox', parent_id: 'passport' }),
      buildTask({ id: 'rent', content: 'Pay rent', section_id: 'bills', priority: 4, due: rentDue }),
    ],
    comments: [buildComment({ id: 'comment', item_id: 'rent', content: 'By bank transfer' })],
  };
}
