import { addListener, isRejectedWithValue } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useToast } from '../ui/toast-provider';
import type { Failure } from './describe-failure';
import { useAppDispatch } from './store-hooks';

/** Shows a toast for every failed query and mutation, so no screen can fail silently. */
export function useFailureToasts(): void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  useEffect(
    () =>
      dispatch(
        addListener({
          matcher: isRejectedWithValue,
          effect: ({ payload }) => showToast({ message: (payload as Failure).message }),
        }),
      ),
    [dispatch, showToast],
  );
}
