import type { CoreContext } from '../core-context.ts';
import { updateEntity } from '../database/write-entities.ts';
import { SETTINGS_ID, type Settings } from './settings.ts';

export function updateSettings(context: CoreContext, fields: Partial<Settings>): Promise<void> {
  return updateEntity(context, 'settings', SETTINGS_ID, fields);
}
