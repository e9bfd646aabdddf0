import { oauthResponseSchema, type OAuthResponse } from '@planner/core/api/oauth-endpoints';
import type { CoreContext } from '@planner/core/core-context';
import { getDeviceState, setDeviceState } from '@planner/core/database/device-state';
import { runTransaction } from '@planner/core/database/run-transaction';

const CONSENT_KEY = 'todoistConsent';

/** Hands the code from the /connected route to the Import screen, which redeems it behind a Cancel button. */
export function saveTodoistConsent(context: CoreContext, response: OAuthResponse): Promise<void> {
  return setDeviceState(context, CONSENT_KEY, JSON.stringify(response));
}

/** Returns the saved response once, because its code is valid once. */
export function consumeTodoistConsent(context: CoreContext): Promise<OAuthResponse | null> {
  return runTransaction(context, async (transaction) => {
    const json = await getDeviceState(transaction, CONSENT_KEY);
    if (json === null) {
      return null;
    }
    await setDeviceState(transaction, CONSENT_KEY, null);
    return oauthResponseSchema.assert(JSON.parse(json));
  });
}
