import { StyleSheet, View } from 'react-native';

import type { Site } from '@tapsake/data/orgs/schemas';

import { GlyphButton } from '@app/components/GlyphButton';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { formatQuantity } from '@app/utils/formatCounts';
import { joinDetails } from '@app/utils/formatText';

import { SITE_KIND_STYLES } from '../siteKindStyles';

/** Opens the items of a site. A manager also gets a menu of actions. */
export function SiteListRow({ site, canManage }: { site: Site; canManage: boolean }) {
  const navigation = useAppNavigation();
  const showMenu = useOptionMenu();
  const { label, icon, color } = SITE_KIND_STYLES[site.kind];
  const filter = { orgId: site.orgId, siteId: site.id };

  function showSiteMenu() {
    showMenu(site.name, [
      {
        label: 'Edit site',
        onPress: () => navigation.navigate('SiteForm', { orgId: site.orgId, site }),
      },
      { label: 'Move items', onPress: () => navigation.navigate('MoveItems', filter) },
      { label: 'Tag items', onPress: () => navigation.navigate('BatchLink', filter) },
    ]);
  }

  return (
    <View style={[styles.container, canManage && styles.menuInset]}>
      <View style={styles.row}>
        <ListRow
          title={site.name}
          detail={joinDetails(label, formatQuantity(site.itemCount ?? 0, 'item'))}
          leading={<IconTile icon={icon} color={color} size={44} />}
          hasChevron={!canManage}
          onPress={() => navigation.navigate('FilteredItemList', { title: site.name, filter })}
        />
      </View>
      {canManage && (
        <GlyphButton
          icon="dots-horizontal"
          label={`Actions for ${site.name}`}
          onPress={showSiteMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  menuInset: { paddingRight: spacing.sm },
  row: { flex: 1 },
});
