import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';
import { formatTagCode } from '@tapsake/data/tags/tagCode';

import { AppText } from '@app/components/AppText';
import { BrandMark } from '@app/components/BrandMark';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useSetTagMutation } from '../linking/useSetTagMutation';
import { useTagTasks } from '../linking/useTagTasks';

export function TagSection({ item }: { item: Item }) {
  const navigation = useAppNavigation();
  const { runRepairTask } = useTagTasks();
  const setTagMutation = useSetTagMutation(item);
  const { id: itemId, tagCode, tagChip } = item;
  const canManage = hasPermission(item.role, 'manageItems');
  if (!tagCode || !tagChip) return null;

  return (
    <ListSection title="Tag" leadingWidth={30}>
      <ListRow
        title={`${tagChip.toUpperCase()} sticker`}
        detail={
          <AppText variant="code" color="textSecondary">
            {formatTagCode(tagCode)}
          </AppText>
        }
        leading={<BrandMark size={30} />}
      />
      <ListRow
        title="Preview public page"
        leading={<IconTile icon="eye" color="blue" />}
        onPress={() => navigation.navigate('FinderView', { tagCode, isPreview: true })}
      />
      <ListRow
        title="Print QR label"
        leading={<IconTile icon="qrcode" color="indigo" />}
        onPress={() => navigation.navigate('LabelSheet', { itemId })}
      />
      <ListRow
        title="Repair tag"
        detail="If a tap no longer opens this item"
        leading={<IconTile icon="wrench" color="slate" />}
        onPress={() => void runRepairTask(item)}
      />
      {canManage && (
        <ListRow
          title="Replace tag"
          detail="Keeps the history and printed labels"
          leading={<IconTile icon="autorenew" color="teal" />}
          onPress={setTagMutation.mutate}
        />
      )}
    </ListSection>
  );
}
