import { useState } from 'react';

import type { Org } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { FieldRow } from '@app/components/FieldRow';
import { Footnote } from '@app/components/Footnote';
import { ListSection } from '@app/components/ListSection';
import { NoticeCard } from '@app/components/NoticeCard';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { OrgLoader } from '../components/OrgLoader';

const TITLE = 'Delete';
const CONFIRMATION_WORD = 'DELETE';

function OrgDeletionForm({ org }: { org: Org }) {
  const api = useApi();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [confirmationText, setConfirmationText] = useState('');

  const { mutate: deleteOrg, isPending } = useApiMutation({
    mutationFn: () => api.delete(`/api/orgs/${org.id}`),
    onSuccess: () => showToast({ tone: 'success', title: `${org.name} was deleted` }),
  });

  return (
    <ScreenLayout
      title={TITLE}
      leftAction={{ label: 'Cancel', isDisabled: isPending, onPress: () => navigation.goBack() }}
    >
      <ScrollContent>
        <NoticeCard
          tone="danger"
          title={`Delete ${org.name} for everyone?`}
          message="Its items, sites, records, audits and activity are deleted, and its tags are unlinked. This can’t be undone."
        />
        <ListSection>
          <FieldRow
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={confirmationText}
            onChangeText={setConfirmationText}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </ListSection>
        <AppButton
          label="Delete forever"
          variant="destructive"
          isDisabled={confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
          isPending={isPending}
          onPress={() => deleteOrg(undefined, { onSuccess: () => navigation.popToTop() })}
        />
        <Footnote
          icon="credit-card-outline"
          text="Deleting doesn’t cancel a subscription. You can do that in Plans."
        />
      </ScrollContent>
    </ScreenLayout>
  );
}

export function OrgDeletionScreen({ route }: ScreenProps<'OrgDeletion'>) {
  return (
    <OrgLoader orgId={route.params.orgId} title={TITLE}>
      {(org) => <OrgDeletionForm org={org} />}
    </OrgLoader>
  );
}
