import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useServices } from '@app/services/ServicesContext';
import { formatCalendarDate, getLocalCalendarDate } from '@app/utils/formatDates';

import { ListRow } from './ListRow';

interface Props {
  title: string;
  /** `YYYY-MM-DD`. */
  date: string | null;
  onChange: (date: string) => void;
  leading?: ReactNode;
}

/** A row that opens the system's date picker. */
export function DateRow({ title, date, onChange, leading }: Props) {
  const { DatePickerView } = useServices().views;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View>
      <ListRow
        title={title}
        value={date ? formatCalendarDate(date) : 'Not set'}
        leading={leading}
        onPress={togglePicker}
      />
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
