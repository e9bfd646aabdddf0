import type { StoreName } from '@planner/core/subscriptions/subscription';
import { type } from 'arktype';
import { sql } from 'kysely';
import type { ControlDatabase } from '../database/control-tables.ts';
import type { ServerContext } from '../server-context.ts';
import type { StorePurchase } from './receipt-verifier.ts';

const uuidSchema = type('string.uuid');

export interface PurchaseKey {
  store: StoreName;
  purchaseId: string;
}

async function findAccountId(
  database: ControlDatabase,
  accountId: string | null,
): Promise<string | undefined> {
  if (!uuidSchema.allows(accountId)) {
    return undefined;
  }
  return (await database.selectFrom('accounts').select('id').where('id', '=', accountId).executeTakeFirst())
    ?.id;
}

async function findStoredOwnerId(
  database: ControlDatabase,
  { store, purchaseId }: PurchaseKey,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('purchases')
    .select('accountId')
    .where((eb) => eb.and({ store, purchaseId }))
    .executeTakeFirst();
  return row?.accountId;
}

/** The account that paid last comes first, because the App Store reuses a purchase id on resubscription. */
async function findOwnerId(
  database: ControlDatabase,
  key: PurchaseKey,
  { accountId, previousPurchaseId }: StorePurchase,
): Promise<string | undefined> {
  const ownerId = (await findAccountId(database, accountId)) ?? (await findStoredOwnerId(database, key));
  if (ownerId === undefined && previousPurchaseId !== undefined) {
    return findStoredOwnerId(database, { store: key.store, purchaseId: previousPurchaseId });
  }
  return ownerId;
}

async function expirePurchase(
  database: ControlDatabase,
  { store, purchaseId }: PurchaseKey,
  now: Date,
): Promise<void> {
  await database
    .updateTable('purchases')
    .set({ state: 'expired', expiresAt: sql`least("expiresAt", ${now})`, fetchedAt: now })
    .where((eb) => eb.and({ store, purchaseId }))
    .where('fetchedAt', '<=', now)
    .execute();
}

/**
 * Stores the status that the store reports now. A purchase without an owner goes to `claimantId`.
 * Returns the owner's account id, or undefined when the store has no such purchase or it has no owner.
 */
export async function updatePurchase(
  context: ServerContext,
  key: PurchaseKey,
  claimantId?: string,
): Promise<string | undefined> {
  const { store, purchaseId } = key;
  const fetchedAt = context.clock.getNow();
  const purchase = await context.receiptVerifiers[store].fetchPurchase(purchaseId);
  if (purchase === null) {
    await expirePurchase(context.controlDatabase, key, fetchedAt);
    return undefined;
  }

  const ownerId = await context.controlDatabase.transaction().execute(async (transaction) => {
    // Of two accounts that claim a purchase at once, the second must see the first as its owner.
    await sql`select pg_advisory_xact_lock(hashtextextended(${`purchase:${purchaseId}`}, 0))`.execute(
      transaction,
    );
    const accountId = (await findOwnerId(transaction, key, purchase)) ?? claimantId;
    if (accountId === undefined) {
      return undefined;
    }
    const fields = { ...purchase.status, accountId, fetchedAt };
    await transaction
      .insertInto('purchases')
      .values({ store, purchaseId, ...fields })
      .onConflict((conflict) =>
        // A slow response must not overwrite that of a later request.
        conflict
          .columns(['store', 'purchaseId'])
          .doUpdateSet(fields)
          .where('purchases.fetchedAt', '<=', fetchedAt),
      )
      .execute();
    if (purchase.previousPurchaseId !== undefined) {
      await expirePurchase(transaction, { store, purchaseId: purchase.previousPurchaseId }, fetchedAt);
    }
    return accountId;
  });

  if (ownerId === undefined) {
    return undefined;
  }
  await context.signals.publish(ownerId, 'subscription');
  if (purchase.status.state !== 'expired') {
    await purchase.acknowledgePurchase?.();
  }
  return ownerId;
}
