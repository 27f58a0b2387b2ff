import { useState } from 'react';

import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { FormLayout } from '@app/components/FormLayout';
import { Glyph } from '@app/components/Glyph';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ItemLoader } from '@app/features/items/components/ItemLoader';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { SiteRow } from '@app/features/items/form/SiteRow';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { LapsedPlanCard } from '../components/LapsedPlanCard';
import { useOrgsQuery } from '../hooks/useOrgsQuery';

const TITLE = 'Move Item';

function MoveEffectsSection() {
  return (
    <ListSection label="What changes" leadingWidth={22}>
      <ListRow
        title="The organization owns it"
        detail="Its tag keeps working. Getting it back takes a transfer."
        leading={<Glyph name="office-building-outline" />}
      />
      <ListRow
        title="Your team sees its history"
        detail="Scans with their pins, loans and the equipment record."
        leading={<Glyph name="history" />}
      />
      <ListRow
        title="Its chats close"
        detail="You can still read them. Your team can’t."
        leading={<Glyph name="message-lock-outline" />}
      />
    </ListSection>
  );
}

function MoveItemForm({ item }: { item: Item }) {
  const api = useApi();
  const navigation = useAppNavigation();
  const showMenu = useOptionMenu();
  const showToast = useToast();
  const { data: orgs = [] } = useOrgsQuery();
  const [orgId, setOrgId] = useState<string | null>(null);
  const [siteId, setSiteId] = useState<string | null>(null);

  const managedOrgs = orgs.filter(({ role }) => hasPermission(role, 'manageItems'));
  const org = managedOrgs.find(({ id }) => id === orgId) ?? managedOrgs[0];

  const moveMutation = useApiMutation({
    mutationFn: () => api.put(`/api/items/${item.id}/org`, { orgId: org?.id, siteId }),
    onSuccess: () => showToast({ tone: 'success', title: `${item.name} was moved` }),
  });

  function changeOrg(newOrgId: string) {
    setOrgId(newOrgId);
    setSiteId(null);
  }

  function showOrgMenu() {
    const options = managedOrgs.map(({ id, name }) => ({
      label: name,
      onPress: () => changeOrg(id),
    }));
    showMenu('Organization', options);
  }

  return (
    <FormLayout
      title={TITLE}
      saveLabel="Move"
      hasUnsavedChanges={false}
      isSaving={moveMutation.isPending}
      onSave={() => org && moveMutation.mutate(undefined, { onSuccess: () => navigation.goBack() })}
    >
      {org && <LapsedPlanCard org={org} />}
      <ListSection>
        <ItemRow item={item} onPress={undefined} />
      </ListSection>
      <ListSection label="Move to">
        <ListRow
          title="Organization"
          value={org?.name ?? 'None that you manage'}
          onPress={managedOrgs.length > 1 ? showOrgMenu : undefined}
        />
        {org && <SiteRow orgId={org.id} siteId={siteId} onChange={setSiteId} />}
      </ListSection>
      <MoveEffectsSection />
    </FormLayout>
  );
}

export function MoveItemIntoOrgScreen({ route }: ScreenProps<'MoveItemIntoOrg'>) {
  return (
    <ItemLoader itemId={route.params.itemId} title={TITLE}>
      {(item) => <MoveItemForm item={item} />}
    </ItemLoader>
  );
}
