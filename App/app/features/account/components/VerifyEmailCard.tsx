import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

export function VerifyEmailCard() {
  const navigation = useAppNavigation();
  return (
    <StatusCard
      leading={<ToneIcon icon="email-alert" tone="warning" />}
      title="Your email isn’t verified"
      detail="Verify it to accept transfers and invitations, and to read messages by email."
    >
      <AppButton
        label="Verify email"
        isCompact
        onPress={() => navigation.navigate('VerifyEmail')}
      />
    </StatusCard>
  );
}
