import { ListRow } from '@app/components/ListRow';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { useSitesQuery } from '@app/features/orgs/hooks/useSitesQuery';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

interface Props {
  orgId: string;
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}

export function SiteRow({ orgId, siteId, onChange }: Props) {
  const showMenu = useOptionMenu();
  const sitesQuery = useSitesQuery(orgId);
  const sites = sitesQuery.data;
  if (!sites) return <SectionPlaceholder query={sitesQuery} />;

  const options = [
    { label: 'No site', isSelected: !siteId, onPress: () => onChange(null) },
    ...sites.map((site) => ({
      label: site.name,
      isSelected: site.id === siteId,
      onPress: () => onChange(site.id),
    })),
  ];
  return (
    <ListRow
      title="Site"
      value={sites.find(({ id }) => id === siteId)?.name ?? 'No site'}
      onPress={() => showMenu('Site', options)}
    />
  );
}
