import { type } from 'arktype';
import { noteFieldsSchema } from '../notes/note.ts';
import { settingsFieldsSchema } from '../settings/settings.ts';
import { stepFieldsSchema } from '../tasks/step.ts';
import { taskListFieldsSchema } from '../tasks/task-list.ts';
import { taskFieldsSchema } from '../tasks/task.ts';
import type { EntityMetadata } from './entity-metadata.ts';

/** The synced entities. Each key is also the name of the entity's table. */
export const ENTITY_SCHEMAS = {
  settings: settingsFieldsSchema,
  taskLists: taskListFieldsSchema,
  tasks: taskFieldsSchema,
  steps: stepFieldsSchema,
  notes: noteFieldsSchema,
};

export type EntityName = keyof typeof ENTITY_SCHEMAS;
type FieldsByEntity = { [Name in EntityName]: (typeof ENTITY_SCHEMAS)[Name]['infer'] };
export type EntityFields<Name extends EntityName> = FieldsByEntity[Name];
export type Entity<Name extends EntityName> = EntityFields<Name> & EntityMetadata;
export type EntityTables = { [Name in EntityName]: Entity<Name> };

export const ENTITY_NAMES = Object.keys(ENTITY_SCHEMAS) as EntityName[];
export const entityNameSchema = type.enumerated(...ENTITY_NAMES);

/** The field of an entity that merges by line. Every other field is last-write-wins. */
export const TEXT_FIELDS: Partial<Record<EntityName, string>> = { tasks: 'notes', notes: 'bodyMarkdown' };

/** Returns the value of the line-merged field, or undefined when `fields` has none. */
export function getText(entity: EntityName, fields: Record<string, unknown>): string | undefined {
  const text = fields[TEXT_FIELDS[entity] ?? ''];
  return typeof text === 'string' ? text : undefined;
}

export function listEntityColumns<Name extends EntityName>(entity: Name): (keyof Entity<Name> & string)[] {
  const fieldNames = ENTITY_SCHEMAS[entity].props.map(({ key }) => key);
  return ['id', 'updatedAt', ...fieldNames] as (keyof Entity<Name> & string)[];
}
