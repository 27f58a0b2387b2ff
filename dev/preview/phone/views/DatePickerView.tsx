import dayjs from 'dayjs';
import { useState } from 'react';

import type { DatePickerViewProps } from '@app/services/NativeViews';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTH_STEPS = [
  { label: 'Previous year', glyph: '«', monthCount: -12 },
  { label: 'Previous month', glyph: '‹', monthCount: -1 },
  { label: 'Next month', glyph: '›', monthCount: 1 },
  { label: 'Next year', glyph: '»', monthCount: 12 },
];

export function DatePickerView({ value, onChange }: DatePickerViewProps) {
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.add(index, 'day'));

  return (
    <div
      className="calendar"
      role="group"
      aria-label="Calendar"
      data-month={month.format('YYYY-MM')}
    >
      <div className="calendar-header">
        <strong>{month.format('MMMM YYYY')}</strong>
        {MONTH_STEPS.map(({ label, glyph, monthCount }) => (
          <button
            key={label}
            aria-label={label}
            onClick={() => setMonth(month.add(monthCount, 'month'))}
          >
            {glyph}
          </button>
        ))}
      </div>
      {WEEKDAY_NAMES.map((name) => (
        <small key={name}>{name}</small>
      ))}
      {days.map((day) => (
        <button
          key={day.date()}
          style={{ gridColumn: day.day() + 1 }}
          aria-label={day.format('D MMMM YYYY')}
          aria-pressed={day.isSame(value, 'day')}
          onClick={() => onChange(day.format('YYYY-MM-DD'))}
        >
          {day.date()}
        </button>
      ))}
    </div>
  );
}
