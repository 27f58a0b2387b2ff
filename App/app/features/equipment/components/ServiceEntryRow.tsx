import { StyleSheet, View } from 'react-native';

import type { ServiceEntry } from '@tapsake/data/equipment/schemas';

import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { spacing } from '@app/theme/metrics';
import { formatCalendarDate } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

/** Unlike a ListRow, it never truncates the note. */
export function ServiceEntryRow({ entry }: { entry: ServiceEntry }) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon="wrench" color="slate" />
      <View style={styles.texts}>
        <AppText selectable>{entry.note}</AppText>
        <AppText variant="detail" color="textSecondary">
          {joinDetails(formatCalendarDate(entry.date), entry.byUserName)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
