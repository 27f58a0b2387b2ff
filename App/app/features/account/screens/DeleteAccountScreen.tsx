import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ListSkeleton } from '@app/components/Skeleton';
import { useOrgsQuery } from '@app/features/orgs/hooks/useOrgsQuery';
import type { ScreenProps } from '@app/navigation/RootStack';

import { DeleteAccountForm } from '../components/DeleteAccountForm';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const orgsQuery = useOrgsQuery();

  function renderContent() {
    if (!orgsQuery.data) {
      return <QueryPlaceholder query={orgsQuery} skeleton={<ListSkeleton rowCount={3} />} />;
    }
    const ownedOrg = orgsQuery.data.find((org) => org.role === 'owner');
    if (!ownedOrg) return <DeleteAccountForm />;
    return (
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
    );
  }

  return (
    <ScreenLayout
      title="Delete Account"
      leftAction={{ label: 'Cancel', onPress: () => navigation.goBack() }}
    >
      <ScrollContent>{renderContent()}</ScrollContent>
    </ScreenLayout>
  );
}
