import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Device, Region } from './device';

function getRegion(): Region {
  const [{ languageTag: locale }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  const localeDefaults = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return {
    locale,
    timeZone: timeZone ?? localeDefaults.timeZone,
    // Browsers do not expose the system's clock and week settings.
    uses24HourClock: uses24hourClock ?? !localeDefaults.hour12,
    firstWeekdayIndex: (firstWeekday ?? 1) - 1,
  };
}

function subscribeToAppState(expectedState: 'active' | 'background', listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}

export function createDevice(): Device {
  return {
    getRegion,
    subscribeToForeground: (listener) => subscribeToAppState('active', listener),
    subscribeToBackground: (listener) => subscribeToAppState('background', listener),
    subscribeToReconnection(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
