import { View } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useScanHistory } from '../hooks/useScanHistory';
import { ScanMapPreview } from './ScanMapPreview';
import { ScanRow } from './ScanRow';

const VISIBLE_SCAN_COUNT = 3;

export function ScanHistorySection({ item }: { item: Item }) {
  const navigation = useAppNavigation();
  const { scanQuery, pins } = useScanHistory(item.id);
  const scans = scanQuery.data;
  if (!item.tagCode) return null;

  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('ScanHistory', { itemId: item.id }),
  };
  return (
    <ListSection
      title="Scan history"
      action={scans?.length ? seeAllAction : undefined}
      leadingWidth={30}
    >
      {!scans && <SectionPlaceholder query={scanQuery} />}
      {scans?.length === 0 && (
        <ListRow
          title="No scans yet"
          detail="Each tap of this tag will be listed here."
          leading={<IconTile icon="history" color="gray" />}
        />
      )}
      {scans?.slice(0, VISIBLE_SCAN_COUNT).map((scan, index) => (
        <View key={scan.id}>
          {index === 0 && pins.length > 0 && <ScanMapPreview pins={pins} />}
          <ScanRow scan={scan} />
        </View>
      ))}
    </ListSection>
  );
}
