import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useOrgsQuery } from '../hooks/useOrgsQuery';

/** Leads to the activity of an organization's item, or to moving a personal item in. */
export function ItemOrgSection({ item }: { item: Item }) {
  const navigation = useAppNavigation();
  const { data: orgs = [] } = useOrgsQuery();
  const { id: itemId, orgId } = item;

  if (orgId !== null) {
    const canViewAll = hasPermission(item.role, 'viewAllActivity');
    return (
      <ListSection>
        <ListRow
          title="Activity"
          detail={canViewAll ? 'Who did what with this item' : 'What you did with this item'}
          leading={<IconTile icon="history" color="slate" />}
          onPress={() => navigation.push('ActivityLog', { orgId, itemId })}
        />
      </ListSection>
    );
  }

  if (!orgs.some(({ role }) => hasPermission(role, 'manageItems'))) return null;
  return (
    <ListSection>
      <ListRow
        title="Move to organization"
        leading={<IconTile icon="office-building" color="blue" />}
        onPress={() => navigation.navigate('MoveItemIntoOrg', { itemId })}
      />
    </ListSection>
  );
}
