import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@app/theme/useTheme';

import type { DatePickerViewProps } from '../../NativeViews';

// dayjs parses and formats this in local time, as the pickers do; `new Date(value)` would use UTC.
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

function InlineCalendar({ value, onChange }: DatePickerViewProps) {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={dayjs(value).toDate()}
      onValueChange={(_event, date) => onChange(dayjs(date).format(CALENDAR_DATE_FORMAT))}
      accentColor={colors.primary}
      style={styles.calendar}
    />
  );
}

/** Opens the dialog once. The library's component reopens it whenever a callback prop changes. */
function CalendarDialog({ value, onChange, onDismiss }: DatePickerViewProps) {
  const getInitialDate = useEffectEvent(() => dayjs(value).toDate());
  const reportDismissal = useEffectEvent(onDismiss);
  const reportSelection = useEffectEvent((date: Date) => {
    onChange(dayjs(date).format(CALENDAR_DATE_FORMAT));
    onDismiss();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => reportSelection(date),
      onDismiss: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function NativeDatePickerView(props: DatePickerViewProps) {
  return Platform.OS === 'ios' ? <InlineCalendar {...props} /> : <CalendarDialog {...props} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
