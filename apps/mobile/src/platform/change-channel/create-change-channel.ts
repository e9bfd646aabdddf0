import { createEmitter } from '@planner/core/collections/create-emitter';
import type { ChangeChannel, ChangeMessage } from './change-channel';

/** On a phone, screens and background tasks share one JavaScript runtime. */
export function createChangeChannel(): ChangeChannel {
  return createEmitter<ChangeMessage>();
}
