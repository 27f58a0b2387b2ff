import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useEquipmentRecordQuery } from '../hooks/useEquipmentRecordQuery';
import { isRecordEmpty } from '../isRecordEmpty';
import { EquipmentRecordRows } from './EquipmentRecordRows';

const TITLE = 'Equipment record';

export function EquipmentSection({ item }: { item: Item }) {
  const navigation = useAppNavigation();
  const recordQuery = useEquipmentRecordQuery(item.id);
  const record = recordQuery.data;
  const canManage = hasPermission(item.role, 'manageItems');
  const openForm = () => navigation.navigate('EquipmentRecordEdit', { itemId: item.id });

  if (!record) {
    return (
      <ListSection title={TITLE}>
        <SectionPlaceholder query={recordQuery} />
      </ListSection>
    );
  }
  if (!isRecordEmpty(record)) {
    const action = canManage ? { label: 'Edit', onPress: openForm } : undefined;
    return (
      <EquipmentRecordRows
        heading={{ title: TITLE, action }}
        itemId={item.id}
        record={record}
        hasWarningChip
      />
    );
  }
  if (!canManage) return null;
  return (
    <ListSection title={TITLE}>
      <ListRow
        title="Add details"
        detail="Warranty, inspections, service, manuals"
        leading={<IconTile icon="wrench" color="slate" />}
        onPress={openForm}
      />
    </ListSection>
  );
}
