import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useServices } from '../../platform/use-services';
import { describeFailure } from '../../store/describe-failure';
import { Row } from '../../ui/row';
import { useToast } from '../../ui/toast-provider';
import { useNotificationPermission } from './use-notification-permission';

/** Shows whether notifications reach this device, with the remedy when they do not. */
export function NotificationPermissionRow() {
  const services = useServices();
  const showToast = useToast();
  const { permission, requestPermission } = useNotificationPermission();
  const { openSettings } = services.notifications;
  const isBrowser = openSettings === null;
  const settingsLinkProps = openSettings && {
    hasChevron: true,
    onPress: () => void openSettings().catch((error: unknown) => showToast(describeFailure(services, error))),
  };

  switch (permission) {
    case undefined:
      return <Row icon={Bell} title="Notifications" />;
    case 'granted':
      return (
        <Row
          icon={Bell}
          title="Notifications are on"
          subtitle={isBrowser ? 'In a browser, task reminders arrive only while a tab is open.' : undefined}
        />
      );
    case 'undetermined':
      return (
        <Row
          icon={Bell}
          color="accent"
          title="Allow notifications"
          subtitle="Get task reminders and your morning summary on this device."
          onPress={() => void requestPermission()}
        />
      );
    case 'inexact':
      return (
        <Row
          icon={ClockAlert}
          title="Reminders may be late"
          subtitle="Allow alarms and reminders in system settings to get them on time."
          {...settingsLinkProps}
        />
      );
    case 'denied':
      return (
        <Row
          icon={BellOff}
          title="Notifications are off"
          subtitle={`Turn them on in ${isBrowser ? 'your browser’s site' : 'system'} settings to get reminders.`}
          {...settingsLinkProps}
        />
      );
    case 'unsupported':
      return (
        <Row
          icon={BellOff}
          title="This browser can’t show notifications"
          subtitle="Use the phone app to get reminders."
        />
      );
  }
}
