import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Action } from './action';
import { useRequiredContext } from './use-required-context';

const TOAST_TIMEOUT_MS = 5000;

export interface Toast {
  message: string;
  actions?: Action[];
}

type ShowToast = (toast: Toast | null) => void;

// Separate contexts, so a component that only shows toasts does not re-render for each one.
export const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the current toast; null hides it. */
export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
