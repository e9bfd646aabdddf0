import { createAuthorizedFetch } from '../oauth/create-authorized-fetch.ts';
import { ReauthRequiredError } from '../oauth/reauth-required-error.ts';
import type { ServerContext } from '../server-context.ts';
import type { CalendarProvider } from './calendar-provider.ts';
import type { ConnectionRow } from './calendar-tables.ts';
import { ProviderError } from './provider-error.ts';

/** Returns the adapter of `connection`. Throws while it needs reconnecting or its Retry-After is running. */
export function openProvider(
  context: ServerContext,
  accountId: string,
  connection: ConnectionRow,
): CalendarProvider {
  const { id, provider, accountLabel, status, retryAt, grantId, encryptedPassword } = connection;
  if (status === 'needsReauth') {
    throw new ReauthRequiredError(`Connection ${id} has status needsReauth`);
  }
  const retryAfterMs = (retryAt?.getTime() ?? 0) - context.clock.getNow().getTime();
  if (retryAfterMs > 0) {
    throw new ProviderError('unavailable', 'retryAfter', retryAfterMs);
  }
  if (provider === 'icloud' && encryptedPassword !== null) {
    const password = context.credentialCipher.decrypt(encryptedPassword);
    return context.calendarProviders.icloud({ username: accountLabel, password }, context);
  }
  if (provider !== 'icloud' && grantId !== null) {
    return context.calendarProviders[provider](createAuthorizedFetch(context, { accountId, grantId }));
  }
  throw new Error(`Connection ${id} has no credentials for provider ${provider}`);
}
