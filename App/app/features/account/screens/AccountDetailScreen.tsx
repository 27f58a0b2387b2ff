import { useCurrentUser } from '@app/api/useCurrentUser';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ToneIcon } from '@app/components/ToneIcon';
import { formatTimeZone } from '@app/features/orgs/formatTimeZone';
import type { ScreenProps } from '@app/navigation/RootStack';

import { SignOutEverywhereRow } from '../components/SignOutEverywhereRow';
import { VerifyEmailCard } from '../components/VerifyEmailCard';

export function AccountDetailScreen({ navigation }: ScreenProps<'AccountDetail'>) {
  const user = useCurrentUser();
  return (
    <ScreenLayout title="Account">
      <ScrollContent>
        {!user.isEmailVerified && <VerifyEmailCard />}
        <ListSection label="Profile" footer="Reminders follow this phone’s time zone.">
          <ListRow
            title="Name"
            detail={user.displayName}
            onPress={() => navigation.navigate('NameEdit')}
          />
          <ListRow
            title={user.isEmailVerified ? 'Verified email' : 'Email'}
            detail={user.email}
            trailing={user.isEmailVerified && <ToneIcon icon="check" tone="success" size={24} />}
          />
          <ListRow title="Time zone" detail={formatTimeZone(user.timeZone)} />
        </ListSection>
        <ListSection label="Security" footer="Lost a phone? Sign out everywhere to lock it out.">
          <ListRow title="Change email" onPress={() => navigation.navigate('ChangeEmail')} />
          <ListRow title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
          <SignOutEverywhereRow />
        </ListSection>
        <ListSection>
          <ListRow
            title="Delete account"
            titleColor="error"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
