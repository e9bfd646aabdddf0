import type { CalendarProviderName } from '@planner/core/calendar/calendar';
import type { ConnectionWithCalendars } from '@planner/core/calendar/list-connections';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { useToast } from '../../ui/toast-provider';
import { useOAuth } from '../oauth/use-oauth';
import { useConnectDeviceMutation, useListConnectionsQuery } from './connections-api';

const OAUTH_SERVICES = { google: 'googleCalendar', outlook: 'outlookCalendar' } as const;

function openPasswordScreen(username?: string): void {
  router.push({ pathname: '/settings/calendars-icloud', params: { username } });
}

export function useConnectCalendar() {
  const showToast = useToast();
  const { startOAuth } = useOAuth();
  const [connectDevice] = useConnectDeviceMutation();
  const { data: connections = [] } = useListConnectionsQuery();

  /** Uses the device's iCloud calendars when it has any, since they need no password. */
  async function connectICloud(): Promise<void> {
    const { data: outcome } = await connectDevice();
    if (outcome === 'noCalendars') {
      openPasswordScreen();
    } else if (outcome === 'denied') {
      showToast({
        message: 'Allow full calendar access to see your iCloud events.',
        actions: [
          { label: 'Use a password', onPress: () => openPasswordScreen() },
          { label: 'Open Settings', onPress: () => void Linking.openSettings() },
        ],
      });
    }
  }

  function connectCalendar(provider: CalendarProviderName): void {
    if (provider !== 'icloud') {
      void startOAuth(OAUTH_SERVICES[provider]);
    } else if (connections.some(({ isDevice }) => isDevice)) {
      openPasswordScreen();
    } else {
      void connectICloud();
    }
  }

  function reconnectCalendar({ provider, isDevice, accountLabel }: ConnectionWithCalendars): void {
    if (isDevice) {
      void connectICloud();
    } else if (provider === 'icloud') {
      openPasswordScreen(accountLabel);
    } else {
      connectCalendar(provider);
    }
  }

  return { connectCalendar, reconnectCalendar };
}
