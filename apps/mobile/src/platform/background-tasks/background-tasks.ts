import type { ResponseListener } from '../notifications/notifications';

export interface BackgroundHandlers {
  /** Runs periodically, and when a push arrives. */
  onRefresh: () => Promise<void>;
  /** Runs on Android when a notification's button is pressed while the app is not in the foreground. */
  onResponse: ResponseListener;
}

/** Must be called while the entry point loads, because the system can start the app without its screens. */
export type RegisterBackgroundTasks = (handlers: BackgroundHandlers) => Promise<void>;
