import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** The rows that a Member does not see. */
export function ManagerSections({ org }: { org: Org }) {
  const navigation = useAppNavigation();
  const { id: orgId, role } = org;
  return (
    <>
      {hasPermission(role, 'importAndExport') && (
        <ListSection leadingWidth={30} footer="Only the Owner and Admins can import or export.">
          <ListRow
            title="Import"
            value="CSV"
            leading={<IconTile icon="tray-arrow-down" color="cyan" />}
            onPress={() => navigation.navigate('CsvImport', { orgId })}
          />
          <ListRow
            title="Export"
            value="CSV"
            leading={<IconTile icon="tray-arrow-up" color="purple" />}
            onPress={() => navigation.navigate('CsvExport', { orgId })}
          />
        </ListSection>
      )}
      {hasPermission(role, 'manageItems') && (
        <ListSection leadingWidth={30}>
          <ListRow
            title="Tag items"
            leading={<IconTile icon="tag-plus" color="pink" />}
            onPress={() => navigation.navigate('BatchLink', { orgId })}
          />
          <ListRow
            title="Print QR labels"
            leading={<IconTile icon="qrcode" color="indigo" />}
            onPress={() => navigation.navigate('LabelSheet', { orgId })}
          />
        </ListSection>
      )}
    </>
  );
}
