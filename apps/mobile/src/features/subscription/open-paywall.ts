import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Opens the paywall above the current screen, which keeps its state. Repeated calls open it once. */
export function openPaywall(): void {
  Keyboard.dismiss();
  router.navigate('/paywall');
}
