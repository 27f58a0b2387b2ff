import { BrandMark } from '@app/components/BrandMark';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { FinderThreadsRow } from '@app/features/finder/components/FinderThreadsRow';
import { useHasFinderThreads } from '@app/features/finder/hooks/useHasFinderThreads';
import { useScanSheet } from '@app/features/scans/hooks/useScanSheet';

const ICON_SIZE = 44;

/** What a finder can do without an account. */
export function FinderEntrySection() {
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
      {hasFinderThreads && <FinderThreadsRow />}
    </ListSection>
  );
}
