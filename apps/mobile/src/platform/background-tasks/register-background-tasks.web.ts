import type { RegisterBackgroundTasks } from './background-tasks';

/** In a browser only web/service-worker.js runs in the background. It cannot call the app's handlers. */
export const registerBackgroundTasks: RegisterBackgroundTasks = async () => {
  // Some private browsing modes have no service workers.
  if ('serviceWorker' in navigator) {
    await navigator.serviceWorker.register('/service-worker.js', { updateViaCache: 'none' });
  }
};
