/** Stores an event in the local cache, on a visible calendar named "Work", and returns its row. */
export async function insertTestEvent({ database, createId }, fields) {
  await database
    .insertInto('calendarConnections')
    .orIgnore()
    .values({ id: 'connection', provider: 'google', accountLabel: 'user@example.com', status: 'ok' })
    .execute();
  await database
    .insertInto('calendars')
    .orIgnore()
    .values({
      id: 'work',
      connectionId: 'connection',
      externalId: 'work',
      name: 'Work',
      color: '#3B6FD4',
      visible: true,
      writable: true,
    })
    .execute();
  const id = createId();
  const event = {
    id,
    calendarId: 'work',
    externalId: id,
    eventKey: id,
    title: 'Meeting',
    allDay: false,
    ...fields,
  };
  await database
    .insertInto('events')
    .values({ ...event, searchId: event.id })
    .execute();
  return event;
}
