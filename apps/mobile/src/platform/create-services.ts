import { systemClock } from '@planner/core/time/clock';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { requestAppleCredential } from './apple-sign-in/request-apple-credential';
import { createArchiveSaver } from './archive-saver/create-archive-saver';
import { createAuthBrowser } from './auth-browser/create-auth-browser';
import { registerBackgroundTasks } from './background-tasks/register-background-tasks';
import { createChangeChannel } from './change-channel/create-change-channel';
import { createDatabaseStorage } from './database-storage/create-database-storage';
import { createDeviceCalendarStore } from './device-calendar/create-device-calendar-store';
import { createDevice } from './device/create-device';
import { createFilePicker } from './file-picker/create-file-picker';
import { createHaptics } from './haptics/create-haptics';
import { createErrorReporter } from './monitoring/create-error-reporter';
import { createNotifications } from './notifications/create-notifications';
import { createSecureStore } from './secure-store/create-secure-store';
import type { Services } from './services';
import { openSocket } from './socket/open-socket';
import { createPurchaseStore } from './store/create-purchase-store';

/** Creates the production adapters. It does not depend on React, so background tasks can use the result. */
export function createServices(apiUrl: string): Services {
  const reportError = createErrorReporter();
  const device = createDevice();
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    openSocket,
    clock: systemClock,
    createId: randomUUID,
    hashText: (text) =>
      digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
    reportError,
    archiveSaver: createArchiveSaver(),
    authBrowser: createAuthBrowser(),
    changeChannel: createChangeChannel(),
    databaseStorage: createDatabaseStorage(),
    device,
    deviceCalendarStore: Platform.OS === 'ios' ? createDeviceCalendarStore(device) : null,
    filePicker: createFilePicker(),
    haptics: createHaptics(reportError),
    notifications: createNotifications(reportError),
    purchaseStore: createPurchaseStore(),
    registerBackgroundTasks,
    requestAppleCredential: Platform.OS === 'ios' ? requestAppleCredential : null,
    secureStore: createSecureStore(),
  };
}
