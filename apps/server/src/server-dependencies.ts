import type { Clock } from '@planner/core/time/clock';
import type { Clock as JobClock } from 'pg-boss';
import type { AuthDependencies } from './auth/auth-dependencies.ts';
import type { BackupDependencies } from './backup/backup-dependencies.ts';
import type { CalendarDependencies } from './calendars/calendar-dependencies.ts';
import type { CryptoDependencies } from './crypto/crypto-dependencies.ts';
import type { DatabaseDependencies } from './database/database-dependencies.ts';
import type { HttpDependencies } from './http/http-dependencies.ts';
import type { ImportDependencies } from './import/import-dependencies.ts';
import type { LogOptions } from './logging/create-logger-options.ts';
import type { ReportError } from './logging/report-error.ts';
import type { NotificationDependencies } from './notifications/notification-dependencies.ts';
import type { OAuthDependencies } from './oauth/oauth-dependencies.ts';
import type { SubscriptionDependencies } from './subscriptions/subscription-dependencies.ts';

/** Everything external to the server. */
export interface ServerDependencies
  extends
    HttpDependencies,
    DatabaseDependencies,
    CryptoDependencies,
    AuthDependencies,
    SubscriptionDependencies,
    OAuthDependencies,
    CalendarDependencies,
    BackupDependencies,
    ImportDependencies,
    NotificationDependencies {
  clock: Clock;
  /** The time and timers of the job queue. Defaults to the system's. */
  jobClock?: JobClock;
  log: LogOptions;
  /** Receives each unexpected error unscrubbed. Apply `scrubError` before it leaves the process. */
  reportError?: ReportError;
}
