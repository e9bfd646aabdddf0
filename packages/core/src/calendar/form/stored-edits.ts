import { type } from 'arktype';
import type { CoreContext } from '../../core-context.ts';
import { getDeviceState, setDeviceState } from '../../database/device-state.ts';
import { calendarEventSchema } from '../calendar-event.ts';
import type { EventDraft } from '../event-draft.ts';

/** The fields that the user changed. `start`, `end` and `allDay` are present together. */
export type EventEdits = Partial<EventDraft>;

const parseEdits = type('string.json.parse').to(calendarEventSchema.partial());

export async function getStoredEdits(context: CoreContext, formId: string): Promise<EventEdits> {
  return parseEdits.assert((await getDeviceState(context, `eventEdits:${formId}`)) ?? '{}');
}

/** Stores a form's unsaved edits on the device, so they survive Back and termination of the app. */
export function setStoredEdits(context: CoreContext, formId: string, edits: EventEdits): Promise<void> {
  const isEmpty = Object.keys(edits).length === 0;
  return setDeviceState(context, `eventEdits:${formId}`, isEmpty ? null : JSON.stringify(edits));
}
