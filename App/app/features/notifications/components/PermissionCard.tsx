import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { useServices } from '@app/services/ServicesContext';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useNotificationPrompt } from '../hooks/useNotificationPrompt';

/** Renders nothing once the system permission is granted. */
export function PermissionCard() {
  const { links } = useServices();
  const permission = useNotificationPermission();
  const promptForNotifications = useNotificationPrompt();

  if (permission === 'undetermined') {
    return (
      <StatusCard
        leading={<ToneIcon icon="bell-ring" tone="primary" />}
        title="Get alerts on this phone"
        detail="Know right away when someone finds one of your things."
      >
        <AppButton label="Allow notifications" isCompact onPress={promptForNotifications} />
      </StatusCard>
    );
  }
  if (permission === 'denied') {
    return (
      <StatusCard
        leading={<ToneIcon icon="bell-off" tone="warning" />}
        title="Notifications are blocked"
        detail="This phone won’t alert you while you’re in another app. Email still arrives."
      >
        <AppButton
          label="Open Settings"
          variant="tonal"
          isCompact
          onPress={() => void links.openSettings()}
        />
      </StatusCard>
    );
  }
  return null;
}
