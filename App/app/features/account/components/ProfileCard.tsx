import { StyleSheet, View } from 'react-native';

import type { User } from '@tapsake/data/account/schemas';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { ListSection } from '@app/components/ListSection';
import { PressableArea } from '@app/components/PressableArea';
import { UserAvatar } from '@app/components/UserAvatar';
import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { PlanUsage } from './PlanUsage';

export function ProfileCard({ user }: { user: User }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const navigation = useAppNavigation();
  return (
    <ListSection>
      <PressableArea
        aria-label={`Account: ${user.displayName}, ${user.email}`}
        onPress={() => navigation.navigate('AccountDetail')}
        style={styles.row}
      >
        {!hasLargeText && <UserAvatar name={user.displayName} size={60} />}
        <View style={styles.texts}>
          <AppText variant="sectionTitle" numberOfLines={2}>
            {user.displayName}
          </AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
        <Glyph name="chevron-right" color={colors.textDisabled} />
      </PressableArea>
      <PlanUsage user={user} />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 10,
  },
  texts: { flex: 1, gap: 1 },
});
