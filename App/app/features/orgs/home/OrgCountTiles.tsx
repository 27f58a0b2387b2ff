import { ButtonRow } from '@app/components/ButtonRow';
import { CountTile } from '@app/components/CountTile';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { SkeletonBlock, SkeletonGroup } from '@app/components/Skeleton';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useOrgSummaryQuery } from '../hooks/useOrgSummaryQuery';

const TILE_HEIGHT = 78;

const TILES = [
  {
    label: 'Items',
    title: 'Items',
    field: 'itemCount',
    status: undefined,
    icon: 'tag-multiple',
    tone: 'primary',
  },
  {
    label: 'Checked out',
    title: 'Checked Out',
    field: 'checkedOutCount',
    status: 'checked_out',
    icon: 'account-arrow-right',
    tone: 'info',
  },
  {
    label: 'Lost',
    title: 'Lost Items',
    field: 'lostCount',
    status: 'lost',
    icon: 'alert-circle',
    tone: 'danger',
  },
] as const;

export function OrgCountTiles({ orgId }: { orgId: string }) {
  const navigation = useAppNavigation();
  const summaryQuery = useOrgSummaryQuery(orgId);
  const summary = summaryQuery.data;

  if (summary) {
    return (
      <ButtonRow>
        {TILES.map(({ label, title, field, status, icon, tone }) => (
          <CountTile
            key={field}
            count={summary[field]}
            label={label}
            icon={icon}
            tone={tone}
            onPress={() =>
              navigation.navigate('FilteredItemList', { title, filter: { orgId, status } })
            }
          />
        ))}
      </ButtonRow>
    );
  }
  if (summaryQuery.isError || summaryQuery.isPaused) {
    return (
      <ListSection>
        <SectionPlaceholder query={summaryQuery} />
      </ListSection>
    );
  }
  return (
    <SkeletonGroup>
      <ButtonRow>
        {TILES.map(({ field }) => (
          <SkeletonBlock key={field} height={TILE_HEIGHT} />
        ))}
      </ButtonRow>
    </SkeletonGroup>
  );
}
