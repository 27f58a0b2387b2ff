import { StyleSheet, Text, View } from 'react-native';

import type { Activity } from '@tapsake/data/activity/schemas';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { UserAvatar } from '@app/components/UserAvatar';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatDayAndTime } from '@app/utils/formatDates';
import { capitalizeFirstLetter } from '@app/utils/formatText';

export const ACTIVITY_AVATAR_SIZE = 36;

/** Shows the whole sentence, which a ListRow would truncate after two lines, and opens its item. */
export function ActivityRow({ activity }: { activity: Activity }) {
  const { userName, description, itemId, at } = activity;
  const navigation = useAppNavigation();
  const { colors } = useTheme();

  const content = (
    <>
      <UserAvatar name={userName} size={ACTIVITY_AVATAR_SIZE} />
      <View style={styles.texts}>
        <AppText>
          <Text style={styles.userName}>{userName}</Text> {description}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {capitalizeFirstLetter(formatDayAndTime(at))}
        </AppText>
      </View>
    </>
  );

  if (itemId === null) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <PressableArea style={styles.row} onPress={() => navigation.navigate('ItemDetail', { itemId })}>
      {content}
      <Glyph name="chevron-right" color={colors.textDisabled} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1, gap: 1 },
  userName: { fontWeight: '600' },
});
