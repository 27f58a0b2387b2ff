import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { useServices } from '@app/services/ServicesContext';
import { formatCalendarDate, getLocalCalendarDate } from '@app/utils/formatDates';

import { ListRow } from './ListRow';
import { RemovableRow } from './RemovableRow';

interface Props {
  title: string;
  /** `YYYY-MM-DD`. */
  date: string | null;
  onChange: (date: string) => void;
  /** Makes the date optional, with a button that clears it. */
  onClear?: () => void;
  leading?: ReactNode;
}

/** A row that opens the system's date picker. */
export function DateRow({ title, date, onChange, onClear, leading }: Props) {
  const { DatePickerView } = useServices().views;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    // iOS's calendar opens with today selected, and reports no press on the selected day.
    if (Platform.OS === 'ios' && onClear && !date) onChange(getLocalCalendarDate());
    setIsPickerOpen(!isPickerOpen);
  }

  function clearDate() {
    setIsPickerOpen(false);
    onClear?.();
  }

  const isClearable = onClear !== undefined && date !== null;
  const row = (
    <ListRow
      title={title}
      value={date ? formatCalendarDate(date) : 'Not set'}
      leading={leading}
      hasChevron={!isClearable}
      onPress={togglePicker}
    />
  );

  return (
    <View>
      {isClearable ? (
        <RemovableRow icon="close-circle" label={`Clear ${title}`} onRemove={clearDate}>
          {row}
        </RemovableRow>
      ) : (
        row
      )}
      {isPickerOpen && (
        <DatePickerView
          value={date ?? getLocalCalendarDate()}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
