import { deleteAccountEndpoint } from '@planner/core/api/account-endpoints';
import type { Session } from '@planner/core/api/auth-endpoints';
import { createEmitter } from '@planner/core/collections/create-emitter';
import { refreshSubscription } from '@planner/core/subscriptions/cached-subscription';
import { Mutex } from 'async-mutex';
import {
  deleteDiscardedCopies,
  deleteLocalCopy,
  listOrphanedAccountIds,
  trackLocalCopy,
} from '../features/account-settings/local-copies';
import type { Services } from '../platform/services';
import { describeFailure, reportUnexpectedError } from '../store/describe-failure';
import { queueRevocation, sendQueuedRevocation } from './session-revocation';
import { startAccount, type RunningAccount } from './start-account';
import { deleteSession, loadSession, saveSession } from './stored-session';

export type SessionState =
  | { status: 'loading' | 'signedOut' | 'expired' | 'deleted' }
  | { status: 'failed'; message: string }
  | ({ status: 'signedIn' } & RunningAccount);

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Owns the stored session and the account that it opens. */
export function createSessionManager(services: Services) {
  const senderId = services.createId();
  const reportError = (error: unknown) => reportUnexpectedError(services, error);
  const stateChanges = createEmitter<void>();
  // A deletion makes other requests fail with 401, possibly before its own response arrives.
  const deletionMutex = new Mutex();
  let state: SessionState = { status: 'loading' };
  let orphanedAccountIds: string[] = [];

  async function setState(nextState: SessionState): Promise<void> {
    const previousState = state;
    state = nextState;
    stateChanges.publish();
    if (previousState.status === 'signedIn') {
      await previousState.stopAccount();
    }
  }

  function setOrphanedAccountIds(accountIds: string[]): void {
    orphanedAccountIds = accountIds;
    stateChanges.publish();
  }

  function clearOrphanedAccountId(accountId: string): void {
    setOrphanedAccountIds(orphanedAccountIds.filter((id) => id !== accountId));
  }

  async function endSession(session: Session, status: 'signedOut' | 'expired' | 'deleted'): Promise<void> {
    await trackLocalCopy(services, { accountId: session.accountId, isDiscarded: status !== 'expired' });
    await deleteSession(services);
    services.changeChannel.publish({ type: 'session', senderId });
    await setState({ status });
  }

  async function checkForOrphanedCopies(): Promise<void> {
    await listOrphanedAccountIds(services).then(setOrphanedAccountIds, reportError);
  }

  async function deleteOrphanedCopy(accountId: string): Promise<void> {
    await deleteLocalCopy(services, accountId);
    clearOrphanedAccountId(accountId);
    if (state.status === 'expired') {
      await setState({ status: 'signedOut' });
    }
  }

  /** Keeps the database, so its queued changes upload after the next sign-in. */
  function expireSession(session: Session): void {
    deletionMutex
      .runExclusive(async () => {
        // A 401 can arrive late, for a session that has already been replaced.
        if (state.status === 'signedIn' && state.account.session === session) {
          await endSession(session, 'expired');
          await checkForOrphanedCopies();
        }
      })
      .catch(services.reportError);
  }

  async function openSession(session: Session, { isNew = false } = {}): Promise<void> {
    // The account exists again when the operator has restored it.
    clearOrphanedAccountId(session.accountId);
    const runningAccount = await startAccount(services, session, () => expireSession(session));
    if (isNew) {
      // The subscription decides between Onboarding and Today.
      const { account } = runningAccount;
      await refreshSubscription(account, account.api).catch(reportError);
    }
    await setState({ status: 'signedIn', ...runningAccount });
  }

  async function restoreSession(): Promise<void> {
    try {
      await setState({ status: 'loading' });
      const session = await loadSession(services);
      await (session === null ? setState({ status: 'signedOut' }) : openSession(session));
    } catch (error) {
      await setState({ status: 'failed', message: describeFailure(services, error).message });
    }
  }

  async function signIn(session: Session): Promise<void> {
    await saveSession(services, session);
    services.changeChannel.publish({ type: 'session', senderId });
    await openSession(session, { isNew: true });
  }

  function requestRevocation(): void {
    sendQueuedRevocation(services).catch(reportError);
  }

  /** Removes the account's data from this device, without waiting for the network. */
  async function signOut(): Promise<void> {
    if (state.status !== 'signedIn') {
      return;
    }
    const { session } = state.account;
    await endSession(session, 'signedOut');
    await queueRevocation(services, session);
    requestRevocation();
    await deleteLocalCopy(services, session.accountId);
  }

  async function deleteAccount(): Promise<void> {
    if (state.status !== 'signedIn') {
      return;
    }
    const { api, session } = state.account;
    await deletionMutex.runExclusive(async () => {
      await api.call(deleteAccountEndpoint, { accountId: session.accountId });
      await endSession(session, 'deleted');
      await deleteLocalCopy(services, session.accountId);
    });
  }

  /** Restores the stored session, and again when another browser tab changes it. Returns the stop function. */
  function startSession(): () => void {
    // The removal comes first, so that it cannot overlap a sign-in to the same account.
    void deleteDiscardedCopies(services).catch(reportError).then(restoreSession).then(checkForOrphanedCopies);
    requestRevocation();
    const unsubscribeFromReconnection = services.device.subscribeToReconnection(requestRevocation);
    const unsubscribeFromChanges = services.changeChannel.subscribe((message) => {
      if (message.type === 'session' && message.senderId !== senderId) {
        void restoreSession();
      }
    });
    return () => {
      unsubscribeFromReconnection();
      unsubscribeFromChanges();
      setState({ status: 'loading' }).catch(services.reportError);
    };
  }

  return {
    getState: () => state,
    getOrphanedAccountId: (): string | undefined => orphanedAccountIds[0],
    subscribe: stateChanges.subscribe,
    startSession,
    restoreSession,
    signIn,
    signOut,
    deleteAccount,
    deleteOrphanedCopy,
  };
}
