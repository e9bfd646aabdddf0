import type { AppStore } from '../store/create-store';
import type { Account } from './open-account';

/**
 * Starts work that continues while an account is open, and returns the function that stops it.
 * The database is closed after that function has finished.
 */
export type AccountProcess = (account: Account, store: AppStore) => () => void | Promise<void>;
