import type { ApiClient } from '../api/create-api-client.ts';
import type { CoreContext } from '../core-context.ts';

export interface SyncContext extends CoreContext {
  api: ApiClient;
}
