import { useEffect } from 'react';
import { useServices } from '../../platform/use-services';
import { permissionApi } from './reminders-api';

/** `permission` is undefined while it loads. `requestPermission` prompts only when it is undetermined. */
export function useNotificationPermission() {
  const { device } = useServices();
  const { data: permission, refetch } = permissionApi.useGetNotificationPermissionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [requestPermission, { fulfilledTimeStamp }] =
    permissionApi.useRequestNotificationPermissionMutation();

  useEffect(() => device.subscribeToForeground(() => void refetch()), [device, refetch]);
  useEffect(() => {
    if (fulfilledTimeStamp !== undefined) {
      void refetch();
    }
  }, [fulfilledTimeStamp, refetch]);

  return { permission, requestPermission };
}
