import { type Control, useController } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import { EQUIPMENT_ERRORS } from '@tapsake/data/equipment/errors';
import { type Manual, MAX_MANUAL_COUNT } from '@tapsake/data/equipment/schemas';
import { formatByteCount, MAX_PDF_BYTES } from '@tapsake/data/limits';

import { ListSection } from '@app/components/ListSection';
import { useFilePicker } from '@app/features/files/hooks/useFilePicker';

import { AddRow } from './AddRow';
import { ManualFileRow } from './ManualFileRow';
import type { EquipmentFormValues } from './useEquipmentForm';
import type { ManualUpload } from './useSaveRecordMutation';

const FILE_HINT = `PDF files of up to ${formatByteCount(MAX_PDF_BYTES)}.`;

interface Props {
  control: Control<EquipmentFormValues>;
  savedManuals: Manual[];
  upload: ManualUpload | undefined;
}

export function ManualFields({ control, savedManuals, upload }: Props) {
  const { value: newManuals, onChange: setNewManuals } = useController({
    control,
    name: 'newManuals',
  }).field;
  const { value: removedIds, onChange: setRemovedIds } = useController({
    control,
    name: 'removedManualIds',
  }).field;
  const { pickFile, isPicking } = useFilePicker((file) =>
    setNewManuals([...newManuals, { id: generateUuid(), file }]),
  );

  // After a partly failed save, the server already has some of the new manuals.
  const editedIds = [...removedIds, ...newManuals.map(({ id }) => id)];
  const unchangedManuals = savedManuals.filter(({ id }) => !editedIds.includes(id));
  const isAtLimit = unchangedManuals.length + newManuals.length >= MAX_MANUAL_COUNT;

  function removeManual(manualId: string) {
    setNewManuals(newManuals.filter(({ id }) => id !== manualId));
    setRemovedIds([...removedIds, manualId]);
  }

  return (
    <ListSection
      label="Manuals"
      footer={isAtLimit ? EQUIPMENT_ERRORS.MANUAL_LIMIT_REACHED.message : FILE_HINT}
      leadingWidth={30}
    >
      {unchangedManuals.map((manual) => (
        <ManualFileRow
          key={manual.id}
          file={manual}
          isSaved
          onRemove={() => removeManual(manual.id)}
        />
      ))}
      {newManuals.map(({ id, file }) => (
        <ManualFileRow
          key={id}
          file={file}
          isSaved={savedManuals.some((manual) => manual.id === id)}
          upload={upload?.manualId === id ? upload : undefined}
          onRemove={() => removeManual(id)}
        />
      ))}
      {!isAtLimit && (
        <AddRow title="Add manual" isPending={isPicking} onPress={() => pickFile('pdf')} />
      )}
    </ListSection>
  );
}
