import { FilterChip } from '@app/components/FilterChip';
import { useSitesQuery } from '@app/features/orgs/hooks/useSitesQuery';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

const ALL_SITES_LABEL = 'All sites';

interface Props {
  orgId: string;
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

export function SiteFilterChip({ orgId, siteId, onChange }: Props) {
  const showMenu = useOptionMenu();
  const { data: sites = [] } = useSitesQuery(orgId);
  const options = [
    { label: ALL_SITES_LABEL, isSelected: !siteId, onPress: () => onChange(undefined) },
    ...sites.map((site) => ({
      label: site.name,
      isSelected: site.id === siteId,
      onPress: () => onChange(site.id),
    })),
  ];
  return (
    <FilterChip
      label={sites.find(({ id }) => id === siteId)?.name ?? ALL_SITES_LABEL}
      isActive={siteId !== undefined}
      onPress={() => showMenu('Site', options)}
    />
  );
}
