import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from './haptics';

export function createHaptics(reportError: (error: unknown) => void): Haptics {
  return {
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(reportError),
    playSelection: () => void selectionAsync().catch(reportError),
  };
}
