import { sanitizeText } from '../text/sanitize-text.ts';
import { UserError } from '../user-error.ts';
import { ENTITY_SCHEMAS, type EntityFields, type EntityName } from './entities.ts';

export const MAX_NOTE_BYTES = 2 * 1024 * 1024;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const PARTIAL_SCHEMAS = {
  settings: ENTITY_SCHEMAS.settings.partial(),
  taskLists: ENTITY_SCHEMAS.taskLists.partial(),
  tasks: ENTITY_SCHEMAS.tasks.partial(),
  steps: ENTITY_SCHEMAS.steps.partial(),
  notes: ENTITY_SCHEMAS.notes.partial(),
};

export function isTextOversized(text: string): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_NOTE_BYTES &&
    new TextEncoder().encode(text).length > MAX_NOTE_BYTES
  );
}

function sanitizeValue(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(sanitizeValue);
  }
  return typeof value === 'string' ? sanitizeText(value) : value;
}

/** Returns a copy of `fields` that the server accepts, or throws. */
export function validateFields<Name extends EntityName>(
  entity: Name,
  fields: object,
): Partial<EntityFields<Name>> {
  // Adding the keys one by one would turn the copy into a hash table, which is slower to check and serialize.
  const sanitizedFields: Record<string, unknown> = { ...fields };
  for (const name in sanitizedFields) {
    const sanitizedValue = sanitizeValue(sanitizedFields[name]);
    if (typeof sanitizedValue === 'string' && isTextOversized(sanitizedValue)) {
      throw new UserError('This text is too long to save. A note can hold up to 2 MB.');
    }
    sanitizedFields[name] = sanitizedValue;
  }
  return PARTIAL_SCHEMAS[entity].assert(sanitizedFields) as Partial<EntityFields<Name>>;
}
