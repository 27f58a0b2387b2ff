import type { ReactElement } from 'react';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** Replaces an invitation or a transfer that the server withholds from an unverified address. */
export function VerificationCard({ leading, title }: { leading: ReactElement; title: string }) {
  const navigation = useAppNavigation();
  const { email } = useCurrentUser();
  return (
    <StatusCard leading={leading} title={title} detail={`Verify ${email} to see it.`}>
      <AppButton
        label="Verify email"
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('VerifyEmail')}
      />
    </StatusCard>
  );
}
