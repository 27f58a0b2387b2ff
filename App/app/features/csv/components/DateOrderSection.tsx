import dayjs from 'dayjs';

import type { AmbiguousDate, DateOrder } from '@tapsake/data/csv/schemas';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';

const OPTIONS: { dateOrder: DateOrder; label: string }[] = [
  { dateOrder: 'dayFirst', label: 'Day first' },
  { dateOrder: 'monthFirst', label: 'Month first' },
];

interface Props {
  ambiguousDate: AmbiguousDate;
  selectedOrder: DateOrder | undefined;
  onSelect: (dateOrder: DateOrder) => void;
}

export function DateOrderSection({ ambiguousDate, selectedOrder, onSelect }: Props) {
  return (
    <ListSection
      title={`Which date is ${ambiguousDate.text}?`}
      footer={`It’s in row ${ambiguousDate.rowNumber}. Your answer applies to all rows.`}
    >
      {OPTIONS.map(({ dateOrder, label }) => (
        <ListRow
          key={dateOrder}
          title={dayjs(ambiguousDate[dateOrder]).format('D MMMM YYYY')}
          detail={label}
          selection={{ role: 'radio', isSelected: dateOrder === selectedOrder }}
          onPress={() => onSelect(dateOrder)}
        />
      ))}
    </ListSection>
  );
}
