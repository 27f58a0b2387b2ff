import { useState } from 'react';

import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { MemberDetail, Org } from '@tapsake/data/orgs/schemas';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { ListSection } from '@app/components/ListSection';
import { NoticeCard } from '@app/components/NoticeCard';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { useItemListQuery } from '@app/features/items/hooks/useItemListQuery';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import type { ScreenProps } from '@app/navigation/RootStack';
import { formatQuantity } from '@app/utils/formatCounts';

import { NewHolderSections } from '../components/NewHolderSections';
import { OrgLoader } from '../components/OrgLoader';
import { useMemberQuery } from '../hooks/useMemberQuery';
import { useMemberRemoval } from '../hooks/useMemberRemoval';

const TITLE = 'Held Items';

function HeldItemsSection({ orgId, holderUserId }: { orgId: string; holderUserId: string }) {
  const itemsQuery = useItemListQuery({ orgId, holderUserId });
  return (
    <ListSection leadingWidth={44}>
      {itemsQuery.data?.map((item) => (
        <ItemRow key={item.id} item={item} trailing={null} onPress={undefined} />
      )) ?? <SectionPlaceholder query={itemsQuery} />}
    </ListSection>
  );
}

interface FormProps {
  org: Org;
  member: MemberDetail;
  onCancel: () => void;
}

function MemberRemovalForm({ org, member, onCancel }: FormProps) {
  const { isLeaving, isPending, removeMember } = useMemberRemoval(org, member);
  const [holderUserId, setHolderUserId] = useState<string | null>(null);
  useDiscardGuard({ hasUnsavedChanges: false, isSaving: isPending });
  const quantity = formatQuantity(member.heldItemCount, 'item');
  const canReassign = hasPermission(org.role, 'manageCheckouts');
  const title = isLeaving
    ? `You still hold ${quantity}`
    : `${member.displayName} still holds ${quantity}`;
  const message = canReassign
    ? `Choose what happens when ${isLeaving ? 'you leave' : 'they lose access'}.`
    : 'When you leave, everything you hold is marked as returned.';

  return (
    <ScreenLayout
      title={TITLE}
      leftAction={{ label: 'Cancel', isDisabled: isPending, onPress: onCancel }}
    >
      <ScrollContent>
        <NoticeCard tone="warning" title={title} message={message} />
        {canReassign ? (
          <NewHolderSections
            orgId={org.id}
            removedUserId={member.id}
            holderUserId={holderUserId}
            onChange={setHolderUserId}
          />
        ) : (
          <HeldItemsSection orgId={org.id} holderUserId={member.id} />
        )}
      </ScrollContent>
      <BottomBar>
        <AppButton
          label={`${holderUserId ? 'Reassign' : 'Return'} and ${isLeaving ? 'leave' : 'remove'}`}
          variant="destructive"
          isPending={isPending}
          onPress={() =>
            removeMember(holderUserId ? { action: 'reassign', holderUserId } : { action: 'return' })
          }
        />
      </BottomBar>
    </ScreenLayout>
  );
}

/** Asks what happens to the items of a member who is removed or leaves. */
export function MemberRemovalScreen({ route, navigation }: ScreenProps<'MemberRemoval'>) {
  const { orgId, userId } = route.params;
  const memberQuery = useMemberQuery(orgId, userId);
  const member = memberQuery.data;
  const closeScreen = () => navigation.goBack();
  return (
    <OrgLoader orgId={orgId} title={TITLE}>
      {(org) =>
        member ? (
          <MemberRemovalForm org={org} member={member} onCancel={closeScreen} />
        ) : (
          <ScreenLayout title={TITLE} leftAction={{ label: 'Cancel', onPress: closeScreen }}>
            <ScrollContent>
              <QueryPlaceholder query={memberQuery} />
            </ScrollContent>
          </ScreenLayout>
        )
      }
    </OrgLoader>
  );
}
