import type { ItemFilter } from '@tapsake/data/items/schemas';
import { type SiteKind, siteKindSchema } from '@tapsake/data/orgs/sites';

import { FilterChip } from '@app/components/FilterChip';
import { useMembersQuery } from '@app/features/orgs/hooks/useMembersQuery';
import { useSitesQuery } from '@app/features/orgs/hooks/useSitesQuery';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

const SITE_KIND_FILTER_LABELS: Record<SiteKind, string> = {
  site: 'All job sites',
  van: 'All vans',
  warehouse: 'All warehouses',
};

interface Props {
  orgId: string;
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export function OrgFilterChips({ orgId, filter, onChange }: Props) {
  const showMenu = useOptionMenu();
  const { data: sites = [] } = useSitesQuery(orgId);
  const { data: members = [] } = useMembersQuery(orgId);
  const siteLabel = filter.siteKind
    ? SITE_KIND_FILTER_LABELS[filter.siteKind]
    : sites.find(({ id }) => id === filter.siteId)?.name;
  const holderLabel = members.find(({ id }) => id === filter.holderUserId)?.displayName;

  function showSiteMenu() {
    const unfiltered = { ...filter, siteId: undefined, siteKind: undefined };
    const siteKinds = siteKindSchema.options.filter((kind) =>
      sites.some((site) => site.kind === kind),
    );
    showMenu('Site', [
      {
        label: 'All sites',
        isSelected: siteLabel === undefined,
        onPress: () => onChange(unfiltered),
      },
      ...siteKinds.map((siteKind) => ({
        label: SITE_KIND_FILTER_LABELS[siteKind],
        isSelected: siteKind === filter.siteKind,
        onPress: () => onChange({ ...unfiltered, siteKind }),
      })),
      ...sites.map((site) => ({
        label: site.name,
        isSelected: site.id === filter.siteId,
        onPress: () => onChange({ ...unfiltered, siteId: site.id }),
      })),
    ]);
  }

  function showHolderMenu() {
    showMenu('Held by', [
      {
        label: 'Anyone or no one',
        isSelected: !filter.holderUserId,
        onPress: () => onChange({ ...filter, holderUserId: undefined }),
      },
      ...members.map((member) => ({
        label: member.displayName,
        isSelected: member.id === filter.holderUserId,
        onPress: () => onChange({ ...filter, holderUserId: member.id }),
      })),
    ]);
  }

  return (
    <>
      <FilterChip
        label={siteLabel ?? 'All sites'}
        isActive={siteLabel !== undefined}
        onPress={showSiteMenu}
      />
      <FilterChip
        label={holderLabel ?? 'Holder'}
        isActive={holderLabel !== undefined}
        onPress={showHolderMenu}
      />
    </>
  );
}
