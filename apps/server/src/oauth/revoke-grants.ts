import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';
import { deleteGrant, grantReferenceSchema, listGrants, type Grant, type GrantReference } from './grants.ts';

export const revokeGrantJob = defineJob({ name: 'revoke-grant', data: grantReferenceSchema });

function mayShareConsent({ oauthClients }: ServerContext, grant: Grant, other: Grant): boolean {
  const mayBeSameUser = grant.email === null || other.email === null || grant.email === other.email;
  return mayBeSameUser && oauthClients[grant.service].issuer === oauthClients[other.service].issuer;
}

/** Ends the use of a grant. A job revokes and deletes it, so a vendor outage does not fail the caller. */
export async function releaseGrant(
  context: ServerContext,
  { accountId, grantId }: GrantReference,
): Promise<void> {
  await context.accountDatabases.withDatabase(accountId, (database) =>
    database.updateTable('oauthGrants').set({ isReleased: true }).where('id', '=', grantId).execute(),
  );
  await context.jobs.enqueue(revokeGrantJob, { accountId, grantId });
}

/** Google revokes all of a user's scopes together, so the vendor is called only for the last grant in use. */
export async function revokeGrant(context: ServerContext, reference: GrantReference): Promise<void> {
  const grants = await listGrants(context, reference.accountId);
  const grant = grants.find(({ id }) => id === reference.grantId);
  if (grant && !grants.some((other) => !other.isReleased && mayShareConsent(context, grant, other))) {
    await context.oauthClients[grant.service].revokeTokens(grant.tokens);
  }
  await deleteGrant(context, reference);
}
