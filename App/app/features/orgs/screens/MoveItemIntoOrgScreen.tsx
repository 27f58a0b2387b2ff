import { useState } from 'react';

import type { Item } from '@tapsake/data/items/schemas';
import type { MoveItemIntoOrgRequest } from '@tapsake/data/orgs/itemMoves';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { FormLayout } from '@app/components/FormLayout';
import { IconTile } from '@app/components/IconTile';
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
    <ListSection label="What changes" leadingWidth={30}>
      <ListRow
        title="The organization owns it"
        detail="Its tag keeps working. Getting it back takes a transfer."
        leading={<IconTile icon="office-building" color="blue" />}
      />
      <ListRow
        title="Your team sees its history"
        detail="Scans with their pins, loans and the equipment record."
        leading={<IconTile icon="history" color="slate" />}
      />
      <ListRow
        title="Its chats close"
        detail="You can still read them. Your team can’t."
        leading={<IconTile icon="message-lock" color="green" />}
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
    mutationFn: (request: MoveItemIntoOrgRequest) => api.put(`/api/items/${item.id}/org`, request),
    onSuccess: () => showToast({ tone: 'success', title: `${item.name} was moved` }),
  });

  function moveItem() {
    if (!org) return;
    moveMutation.mutate({ orgId: org.id, siteId }, { onSuccess: () => navigation.goBack() });
  }

  function changeOrg(newOrgId: string) {
    setOrgId(newOrgId);
    setSiteId(null);
  }

  function showOrgMenu() {
    const options = managedOrgs.map(({ id, name }) => ({
      label: name,
      isSelected: id === org?.id,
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
      onSave={moveItem}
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
