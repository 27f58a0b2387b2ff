import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { equipmentDatesSchema, type EquipmentRecord } from '@tapsake/data/equipment/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';

import type { EquipmentFormValues } from './useEquipmentForm';

const DATE_NAMES = equipmentDatesSchema.keyof().options;

/** The upload that is running, or the one that stopped the last save with `error`. */
export interface ManualUpload {
  manualId: string;
  fraction: number;
  error?: Error | null;
}

/** Every request is idempotent, so the form can be saved again after a failure at any step. */
export function useSaveRecordMutation(
  itemId: string,
  record: EquipmentRecord,
  form: UseFormReturn<EquipmentFormValues>,
) {
  const api = useApi();
  const [upload, setUpload] = useState<ManualUpload>();
  const { dirtyFields } = form.formState;
  const itemPath = `/api/items/${itemId}`;

  async function saveDates(values: EquipmentFormValues) {
    const editedNames = DATE_NAMES.filter((name) => dirtyFields[name]);
    if (editedNames.length === 0) return;
    const changes = Object.fromEntries(editedNames.map((name) => [name, values[name]]));
    await api.patch(`${itemPath}/equipment-record`, changes);
    // If a later step fails, restoring the previous date must count as an edit.
    for (const name of editedNames) form.resetField(name, { defaultValue: values[name] });
  }

  async function saveEntries({ removedEntryIds, newEntries }: EquipmentFormValues) {
    for (const id of removedEntryIds) await api.delete(`${itemPath}/service-entries/${id}`);
    for (const { entryId, ...fields } of newEntries) {
      await api.put(`${itemPath}/service-entries/${entryId}`, fields);
    }
  }

  async function saveManuals({ removedManualIds, newManuals }: EquipmentFormValues) {
    for (const id of removedManualIds) await api.delete(`${itemPath}/manuals/${id}`);
    for (const { id, file } of newManuals) {
      const isUploaded = record.manuals.some((manual) => manual.id === id);
      if (isUploaded) continue;
      setUpload({ manualId: id, fraction: 0 });
      await api.uploadFile(`${itemPath}/manuals`, {
        method: 'POST',
        file,
        fields: { id },
        onProgress: (fraction) => setUpload({ manualId: id, fraction }),
      });
    }
  }

  const saveMutation = useApiMutation({
    async mutationFn(values: EquipmentFormValues) {
      setUpload(undefined);
      await saveDates(values);
      await saveEntries(values);
      await saveManuals(values);
    },
  });
  return { saveMutation, upload: upload && { ...upload, error: saveMutation.error } };
}
