import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { type ItemFields, itemFieldsSchema } from '@tapsake/data/items/schemas';

import type { LocalFile } from '@app/services/FileService';

/** The stored photo's URL, a newly chosen file, or null for no photo. */
export type PhotoValue = string | LocalFile | null;

const itemFormSchema = itemFieldsSchema.extend({ photo: z.custom<PhotoValue>() });
export type ItemFormValues = z.infer<typeof itemFormSchema>;

export function useItemForm({
  name = '',
  category = 'Other',
  publicNote = '',
  siteId = null,
  serialNumber = null,
  assetNumber = null,
  photoUrl = null,
}: Partial<ItemFields> & { photoUrl?: string | null }) {
  return useForm<ItemFormValues>({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {
      name,
      category,
      publicNote,
      siteId,
      serialNumber,
      assetNumber,
      photo: photoUrl,
    },
  });
}
