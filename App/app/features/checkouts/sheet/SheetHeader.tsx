import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/ServicesContext';
import { ON_TILE_COLOR, tileColors } from '@app/theme/colors';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { joinDetails } from '@app/utils/formatText';

import type { SheetDescription } from './describeSheet';

const NO_BREAK_SPACE = '\u00a0';

/** Shows the result in large type, and reports it with a haptic and an announcement. */
export function SheetHeader({ item, description }: { item: Item; description: SheetDescription }) {
  const { title, detail, badge, haptic } = description;
  const { haptics } = useServices();
  const { colors } = useTheme();
  const badgeColors = {
    borderColor: colors.surface,
    backgroundColor: badge ? tileColors[badge.color] : colors.surface,
  };

  useAnnouncement(badge && `${title}. ${item.name}`);
  useEffect(() => {
    if (haptic) haptics.triggerFeedback(haptic);
  }, [title, haptic, haptics]);

  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.picture}>
        <ItemThumbnail item={item} size={88} />
        <View style={[styles.badge, badgeColors]}>
          {badge ? (
            <Glyph name={badge.icon} size={20} color={ON_TILE_COLOR} />
          ) : (
            <ActivityIndicator color={colors.primary} />
          )}
        </View>
      </View>
      <AppText role="heading" variant="title" numberOfLines={3} isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {joinDetails(item.name, item.siteName, detail?.replaceAll(' ', NO_BREAK_SPACE))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs },
  picture: { marginBottom: spacing.md },
  badge: {
    position: 'absolute',
    right: -spacing.md,
    bottom: -spacing.sm,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
