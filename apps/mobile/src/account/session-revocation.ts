import { ApiError } from '@planner/core/api/api-errors';
import { sessionSchema, signOutEndpoint, type Session } from '@planner/core/api/auth-endpoints';
import { createApiClient } from '@planner/core/api/create-api-client';
import type { Services } from '../platform/services';

const SIGNED_OUT_SESSION_KEY = 'signedOutSession';

/** A sign-out works offline, but only the server can revoke the session and clear its HttpOnly cookie. */
export function queueRevocation({ secureStore }: Services, session: Session): Promise<void> {
  return secureStore.setValue(SIGNED_OUT_SESSION_KEY, JSON.stringify(session));
}

/** Revokes the queued session, if there is one. It stays queued when this throws. */
export async function sendQueuedRevocation({ apiUrl, fetch, secureStore }: Services): Promise<void> {
  const text = await secureStore.getValue(SIGNED_OUT_SESSION_KEY);
  if (text === null) {
    return;
  }
  const { token } = sessionSchema.assert(JSON.parse(text));
  try {
    await createApiClient({ baseUrl: apiUrl, fetch, token }).call(signOutEndpoint, {});
  } catch (error) {
    const hasAlreadyEnded = error instanceof ApiError && error.status === 401;
    if (!hasAlreadyEnded) {
      throw error;
    }
  }
  await secureStore.deleteValue(SIGNED_OUT_SESSION_KEY);
}
