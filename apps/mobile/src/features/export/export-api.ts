import { exportArchive } from '@planner/core/export/export-archive';
import { getLocalNow } from '@planner/core/settings/get-settings';
import type { Account } from '../../account/open-account';
import { createQueryFn } from '../../store/create-query-fn';
import { remoteApi } from '../../store/remote-api';

export async function saveExport(account: Account): Promise<void> {
  const { date } = await getLocalNow(account);
  await account.services.archiveSaver.saveArchive(`daily-planner-${date}.zip`, (sink) =>
    exportArchive(account, sink),
  );
}

export const { useSaveExportMutation } = remoteApi.injectEndpoints({
  endpoints: (build) => ({ saveExport: build.mutation({ queryFn: createQueryFn(saveExport) }) }),
});
