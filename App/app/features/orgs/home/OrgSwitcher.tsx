import { StyleSheet, View } from 'react-native';

import { ROLE_PHRASES } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { AppText } from '@app/components/AppText';
import { FilterChip } from '@app/components/FilterChip';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@app/theme/metrics';

import { useOrgSelection } from '../hooks/useOrgSelection';
import { useOrgsQuery } from '../hooks/useOrgsQuery';
import { useOrgCreation } from './useOrgCreation';

export function OrgSwitcher({ selectedOrg }: { selectedOrg: Org }) {
  const showMenu = useOptionMenu();
  const { data: orgs = [] } = useOrgsQuery();
  const { selectOrg } = useOrgSelection();
  const { startOrgCreation } = useOrgCreation();

  function showOrgMenu() {
    showMenu('Organizations', [
      ...orgs.map((org) => ({
        label: org.name,
        isSelected: org.id === selectedOrg.id,
        onPress: () => void selectOrg(org),
      })),
      { label: 'New organization…', onPress: startOrgCreation },
    ]);
  }

  return (
    <View style={styles.row}>
      <FilterChip label={selectedOrg.name} isActive onPress={showOrgMenu} />
      <AppText
        variant="detail"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        You’re {ROLE_PHRASES[selectedOrg.role]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
