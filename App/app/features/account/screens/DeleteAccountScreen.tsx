import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ListSkeleton } from '@app/components/Skeleton';
import { useOrgsQuery } from '@app/features/orgs/hooks/useOrgsQuery';
import type { ScreenProps } from '@app/navigation/RootStack';

import { DeleteAccountForm } from '../components/DeleteAccountForm';

const TITLE = 'Delete Account';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const orgsQuery = useOrgsQuery();
  const ownedOrg = orgsQuery.data?.find((org) => org.role === 'owner');
  const closeScreen = () => navigation.goBack();
  if (orgsQuery.data && !ownedOrg)
    return <DeleteAccountForm title={TITLE} onCancel={closeScreen} />;

  return (
    <ScreenLayout title={TITLE} leftAction={{ label: 'Cancel', onPress: closeScreen }}>
      <ScrollContent>
        {ownedOrg ? (
          <EmptyState
            icon="office-building-outline"
            tone="warning"
            title="You still own an organization"
            message={`Hand ${ownedOrg.name} over to another member, or delete it. Then you can delete your account.`}
          >
            <AppButton
              label="Open Organization"
              onPress={() => navigation.popTo('Tabs', { screen: 'OrgTab' })}
            />
          </EmptyState>
        ) : (
          <QueryPlaceholder query={orgsQuery} skeleton={<ListSkeleton rowCount={3} />} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
