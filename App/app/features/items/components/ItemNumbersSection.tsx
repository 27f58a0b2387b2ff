import type { Item } from '@tapsake/data/items/schemas';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';

export function ItemNumbersSection({ item: { serialNumber, assetNumber } }: { item: Item }) {
  if (serialNumber === null && assetNumber === null) return null;
  return (
    <ListSection>
      {serialNumber !== null && (
        <ListRow title="Serial number" value={serialNumber} isValueMonospaced />
      )}
      {assetNumber !== null && (
        <ListRow title="Asset number" value={assetNumber} isValueMonospaced />
      )}
    </ListSection>
  );
}
