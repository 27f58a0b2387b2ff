import { useQuery } from '@tanstack/react-query';

import type { Item } from '@tapsake/data/items/schemas';
import type { TransferPreview } from '@tapsake/data/transfers/schemas';

import { useApi } from '@app/api/useApi';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { formatQuantity } from '@app/utils/formatCounts';

/** Lists what moves with the item. The rows do not wait for their counts. */
export function TransferContents({ item }: { item: Item }) {
  const api = useApi();
  const path = `/api/items/${item.id}/transfer-preview`;
  const { data: preview } = useQuery({
    queryKey: [path],
    queryFn: () => api.get<TransferPreview>(path),
  });

  return (
    <ListSection label="Moves to the new owner" leadingWidth={30}>
      <ListRow
        title={item.tagCode ? 'The item and its tag' : 'The item'}
        leading={<IconTile icon="tag" color="blue" />}
      />
      <ListRow
        title="Scan history"
        value={preview && formatQuantity(preview.scanCount, 'scan')}
        leading={<IconTile icon="map-marker" color="red" />}
      />
      <ListRow
        title="Lending records"
        value={preview && formatQuantity(preview.loanCount, 'loan')}
        leading={<IconTile icon="hand-extended" color="orange" />}
      />
      <ListRow
        title="Equipment record"
        value={preview?.hasEquipmentRecord === false ? 'None' : undefined}
        leading={<IconTile icon="clipboard-text" color="slate" />}
      />
    </ListSection>
  );
}
