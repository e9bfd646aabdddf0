import type { CoreContext } from '../core-context.ts';
import { getDeviceState, setDeviceState } from '../database/device-state.ts';
import { getLocalNow } from '../settings/get-settings.ts';
import { selectOpenTasks } from './select-open-tasks.ts';

const PROMPTED_AT_KEY = 'notificationPromptedAt';

/** Returns true once per device: the first time that it is called while a timed task is due today or later. */
export async function claimPermissionPrompt(context: CoreContext): Promise<boolean> {
  if ((await getDeviceState(context, PROMPTED_AT_KEY)) !== null) {
    return false;
  }
  const timedTask = await selectOpenTasks(context)
    .select('id')
    .where('dueDate', '>=', (await getLocalNow(context)).date)
    .where('dueTime', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (timedTask === undefined) {
    return false;
  }
  await setDeviceState(context, PROMPTED_AT_KEY, context.clock.getNow().toISOString());
  return true;
}
