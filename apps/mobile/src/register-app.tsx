import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { startBackgroundWork } from './features/reminders/start-background-work';
import type { Services } from './platform/services';
import { Root } from './root';

/** Starts the app with `services`. The production and dev entry points both call it at module scope. */
export function registerApp(services: Services): void {
  preventAutoHideAsync().catch(services.reportError);
  startBackgroundWork(services);
  registerRootComponent(() => <Root services={services} />);
}
