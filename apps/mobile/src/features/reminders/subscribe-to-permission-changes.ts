import { addListener } from '@reduxjs/toolkit';
import type { Account } from '../../account/open-account';
import type { AppStore } from '../../store/create-store';
import { permissionApi } from './reminders-api';

/** Calls `listener` when the permission may have changed: after the prompt, and on foreground. */
export function subscribeToPermissionChanges(
  account: Account,
  store: AppStore,
  listener: () => void,
): () => void {
  const { matchFulfilled } = permissionApi.endpoints.requestNotificationPermission;
  const unsubscribeFromPrompt = store.dispatch(addListener({ matcher: matchFulfilled, effect: listener }));
  const unsubscribeFromForeground = account.services.device.subscribeToForeground(listener);
  return () => {
    unsubscribeFromPrompt();
    unsubscribeFromForeground();
  };
}
