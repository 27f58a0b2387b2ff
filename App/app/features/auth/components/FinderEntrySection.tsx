import { BrandMark } from '@app/components/BrandMark';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ToneIcon } from '@app/components/ToneIcon';
import { useHasFinderThreads } from '@app/features/finder/hooks/useHasFinderThreads';
import { useScanSheet } from '@app/features/scans/hooks/useScanSheet';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

const ICON_SIZE = 44;

/** What a finder can do without an account. */
export function FinderEntrySection() {
  const navigation = useAppNavigation();
  const { startScan } = useScanSheet();
  const hasFinderThreads = useHasFinderThreads();
  return (
    <ListSection leadingWidth={ICON_SIZE}>
      <ListRow
        leading={<BrandMark size={ICON_SIZE} background="circle" />}
        title="Found something? Scan its tag"
        detail="No account needed"
        onPress={startScan}
      />
      {hasFinderThreads && (
        <ListRow
          leading={<ToneIcon icon="message-text" tone="primary" size={ICON_SIZE} />}
          title="Things you found"
          detail="Your messages with their owners"
          onPress={() => navigation.navigate('FinderThreadList')}
        />
      )}
    </ListSection>
  );
}
