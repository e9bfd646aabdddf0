const FIELD_GROUPS = [
  ['status', 'completedAt'],
  ['deleted', 'deletedAt'],
  ['dueDate', 'dueTime'],
  ['repeatRule', 'repeatFrom', 'repeatStartDate', 'scheduledDate', 'scheduledTime'],
  ['sourceNoteId', 'sourceLineId'],
  ['eventKey', 'eventTitle', 'eventStart'],
  ['timeZone', 'isTimeZoneFixed'],
];

/** Adds the rest of each changed field's group from `row`, so that a merge takes a group from one device. */
export function completeFieldGroups(changedFields: object, row: object): Record<string, unknown> {
  const groupedNames = FIELD_GROUPS.filter((names) => names.some((name) => name in changedFields)).flat();
  const groupedEntries = Object.entries(row).filter(([name]) => groupedNames.includes(name));
  return { ...Object.fromEntries(groupedEntries), ...changedFields };
}
