import type { ApiClientOptions } from '@planner/core/api/create-api-client';
import type { DeviceCalendarStore } from '@planner/core/calendar/device/device-calendar-store';
import type { OpenSocket } from '@planner/core/sync/connect-signals';
import type { Clock } from '@planner/core/time/clock';
import type { ArchiveSaver } from './archive-saver/archive-saver';
import type { AuthBrowser } from './auth-browser/auth-browser';
import type { RegisterBackgroundTasks } from './background-tasks/background-tasks';
import type { ChangeChannel } from './change-channel/change-channel';
import type { DatabaseStorage } from './database-storage/database-storage';
import type { Device } from './device/device';
import type { FilePicker } from './file-picker/file-picker';
import type { Haptics } from './haptics/haptics';
import type { RequestAppleCredential } from './apple-sign-in/request-apple-credential';
import type { Notifications } from './notifications/notifications';
import type { SecureStore } from './secure-store/secure-store';
import type { PurchaseStore } from './store/purchase-store';

/** Everything outside the app's own code. An entry point creates it and passes it to Root. */
export interface Services {
  apiUrl: string;
  fetch: ApiClientOptions['fetch'];
  openSocket: OpenSocket;
  clock: Clock;
  createId: () => string;
  /** Returns the SHA-256 digest of `text` in base64. */
  hashText: (text: string) => Promise<string>;
  reportError: (error: unknown) => void;
  archiveSaver: ArchiveSaver;
  authBrowser: AuthBrowser;
  changeChannel: ChangeChannel;
  databaseStorage: DatabaseStorage;
  device: Device;
  /** Null where iCloud is not part of the system. */
  deviceCalendarStore: DeviceCalendarStore | null;
  filePicker: FilePicker;
  haptics: Haptics;
  notifications: Notifications;
  registerBackgroundTasks: RegisterBackgroundTasks;
  /** Null on the web. */
  purchaseStore: PurchaseStore | null;
  /** Null where Sign in with Apple is not native. */
  requestAppleCredential: RequestAppleCredential | null;
  secureStore: SecureStore;
}
