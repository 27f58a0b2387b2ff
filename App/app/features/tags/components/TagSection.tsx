import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';
import { formatTagCode } from '@tapsake/data/tags/tagCode';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppText } from '@app/components/AppText';
import { BrandMark } from '@app/components/BrandMark';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScanButton } from '@app/components/ScanButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { setItemTag } from '../api';
import { useTagTasks } from '../linking/useTagTasks';

export function TagSection({ item }: { item: Item }) {
  const api = useApi();
  const navigation = useAppNavigation();
  const { runLinkTask, runRepairTask } = useTagTasks();
  const { id: itemId, tagCode, tagChip } = item;
  const canManage = hasPermission(item.role, 'manageItems');

  const linkMutation = useApiMutation({
    mutationFn: () =>
      runLinkTask({
        scope: { itemId, isFirstTag: !tagCode },
        saveTag: (tag) => setItemTag(api, itemId, tag),
        successTitle: tagCode ? 'Tag replaced' : 'Tag linked',
      }),
  });

  if (!tagCode || !tagChip) {
    return (
      <StatusCard
        leading={<ToneIcon icon="tag-off-outline" tone="neutral" />}
        title="No tag yet"
        detail={
          canManage
            ? 'Link one, so that it can be scanned and found.'
            : 'An Owner or Admin can link one.'
        }
      >
        {canManage && <ScanButton label="Link a tag" onPress={linkMutation.mutate} />}
      </StatusCard>
    );
  }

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
          leading={<IconTile icon="swap-horizontal" color="teal" />}
          onPress={linkMutation.mutate}
        />
      )}
    </ListSection>
  );
}
