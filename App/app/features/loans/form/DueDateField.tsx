import { StyleSheet, View } from 'react-native';

import { DateRow } from '@app/components/DateRow';
import { IconTile } from '@app/components/IconTile';
import { ListSection } from '@app/components/ListSection';
import { SectionTitle } from '@app/components/SectionTitle';
import { spacing } from '@app/theme/metrics';
import { getLocalCalendarDate } from '@app/utils/formatDates';

import { PresetDateOption } from './PresetDateOption';

export const DEFAULT_DURATION_DAYS = 7;

const PRESET_DURATIONS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
];

interface Props {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange: (dueAt: string) => void;
}

export function DueDateField({ value, onChange }: Props) {
  const footer =
    value < getLocalCalendarDate()
      ? 'This date has passed, so the loan will be overdue straight away.'
      : 'A reminder goes out the day before it’s due, then once a day while it’s overdue.';

  return (
    <View style={styles.field}>
      <SectionTitle title="Due back" />
      <View role="radiogroup" aria-label="Due back" style={styles.options}>
        {PRESET_DURATIONS.map(({ label, dayCount }) => {
          const date = getLocalCalendarDate(dayCount);
          return (
            <PresetDateOption
              key={label}
              label={label}
              date={date}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
      <ListSection footer={footer}>
        <DateRow
          title="Due date"
          date={value}
          onChange={onChange}
          leading={<IconTile icon="calendar" color="red" />}
        />
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
