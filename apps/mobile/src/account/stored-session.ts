import { sessionSchema, type Session } from '@planner/core/api/auth-endpoints';
import type { Services } from '../platform/services';

const SESSION_KEY = 'session';

export async function loadSession({ secureStore }: Services): Promise<Session | null> {
  const text = await secureStore.getValue(SESSION_KEY);
  return text === null ? null : sessionSchema.assert(JSON.parse(text));
}

export function saveSession({ secureStore }: Services, session: Session): Promise<void> {
  return secureStore.setValue(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession({ secureStore }: Services): Promise<void> {
  return secureStore.deleteValue(SESSION_KEY);
}
