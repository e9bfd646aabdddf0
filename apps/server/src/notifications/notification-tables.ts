import type { PushDeviceInput } from '@planner/core/api/notification-endpoints';
import type { SummaryTime } from '@planner/core/reminders/morning-summary';
import type { LocalDate } from '@planner/core/time/local-date';
import type { Generated } from 'kysely';

export interface NotificationTables {
  pushDevices: Omit<PushDeviceInput, 'target'> & {
    id: Generated<string>;
    accountId: string;
    sessionId: string;
    /** The hash of the Expo token or Web Push endpoint. */
    addressHash: string;
    encryptedTarget: string;
    /** The date of the last summary that was pushed. */
    sentSummaryDate: LocalDate | null;
  };
  /** A copy of each account's summary settings, so that scheduling opens no account database. */
  summarySchedules: SummaryTime & {
    accountId: string;
    isSummaryEmailEnabled: boolean;
    /** Null while the summary is turned off. */
    sendAt: Date | null;
    /** The date of the last summary that was mailed. */
    sentSummaryDate: LocalDate | null;
  };
}
