import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  type EquipmentDates,
  equipmentDatesSchema,
  serviceEntryFieldsSchema,
} from '@tapsake/data/equipment/schemas';
import { idSchema } from '@tapsake/data/fields';

import type { LocalFile } from '@app/services/FileService';

// The form holds additions and removals, so that it keeps what another manager adds meanwhile.
const equipmentFormSchema = equipmentDatesSchema.extend({
  newEntries: z.array(serviceEntryFieldsSchema.extend({ entryId: idSchema })),
  removedEntryIds: z.array(idSchema),
  newManuals: z.array(z.object({ id: idSchema, file: z.custom<LocalFile>() })),
  removedManualIds: z.array(idSchema),
});
export type EquipmentFormValues = z.infer<typeof equipmentFormSchema>;

export function useEquipmentForm({ installDate, warrantyEnd, nextInspection }: EquipmentDates) {
  return useForm<EquipmentFormValues>({
    resolver: zodResolver(equipmentFormSchema),
    defaultValues: {
      installDate,
      warrantyEnd,
      nextInspection,
      newEntries: [],
      removedEntryIds: [],
      newManuals: [],
      removedManualIds: [],
    },
  });
}
