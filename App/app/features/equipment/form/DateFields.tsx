import { type Control, useController } from 'react-hook-form';

import type { EquipmentDates } from '@tapsake/data/equipment/schemas';

import { DateRow } from '@app/components/DateRow';
import { ListSection } from '@app/components/ListSection';

import type { EquipmentFormValues } from './useEquipmentForm';

interface Props {
  control: Control<EquipmentFormValues>;
}

function DateField({
  control,
  name,
  title,
}: Props & { name: keyof EquipmentDates; title: string }) {
  const { value, onChange } = useController({ control, name }).field;
  return <DateRow title={title} date={value} onChange={onChange} onClear={() => onChange(null)} />;
}

export function DateFields({ control }: Props) {
  return (
    <ListSection label="Dates">
      <DateField control={control} name="installDate" title="Installed" />
      <DateField control={control} name="warrantyEnd" title="Warranty ends" />
      <DateField control={control} name="nextInspection" title="Next inspection" />
    </ListSection>
  );
}
