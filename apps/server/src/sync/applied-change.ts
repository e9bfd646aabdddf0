import type { EntityFields, EntityName } from '@planner/core/sync/entities';

/** A row that a push named. The fields are equal when the op lost a conflict or was a repetition. */
export type AppliedChange = {
  [Name in EntityName]: {
    entity: Name;
    id: string;
    /** Null for a new row. */
    previousFields: EntityFields<Name> | null;
    fields: EntityFields<Name>;
  };
}[EntityName];
