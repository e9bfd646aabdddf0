import { SUBSCRIPTION_REQUIRED_CODE } from '@planner/core/api/subscription-endpoints';
import { addListener, isRejectedWithValue } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { openPaywall } from '../features/subscription/open-paywall';
import { useToast } from '../ui/toast-provider';
import type { Failure } from './describe-failure';
import { useAppDispatch } from './store-hooks';

/** Shows a toast or the paywall for every failed query and mutation, so no screen can fail silently. */
export function useFailureToasts(): void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  useEffect(
    () =>
      dispatch(
        addListener({
          matcher: isRejectedWithValue,
          effect: ({ payload }) => {
            const { code, message } = payload as Failure;
            if (code === SUBSCRIPTION_REQUIRED_CODE) {
              openPaywall();
            } else {
              showToast({ message });
            }
          },
        }),
      ),
    [dispatch, showToast],
  );
}
