import { type Control, useController, useFieldArray } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import { DateRow } from '@app/components/DateRow';
import { FormField } from '@app/components/FormField';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { RemovableRow } from '@app/components/RemovableRow';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { formatCalendarDate, getLocalCalendarDate } from '@app/utils/formatDates';

import { ServiceEntryRow } from '../components/ServiceEntryRow';
import { useServiceEntriesQuery } from '../hooks/useServiceEntriesQuery';
import { AddRow } from './AddRow';
import type { EquipmentFormValues } from './useEquipmentForm';

interface NewEntryProps {
  control: Control<EquipmentFormValues>;
  index: number;
  onRemove: () => void;
}

function NewEntrySection({ control, index, onRemove }: NewEntryProps) {
  const { value, onChange } = useController({ control, name: `newEntries.${index}.date` }).field;
  return (
    <ListSection label="New service entry">
      <RemovableRow label="Remove new service entry" onRemove={onRemove}>
        <FormField
          control={control}
          name={`newEntries.${index}.note`}
          label="What was done"
          placeholder="Such as a repair or a new battery"
          multiline
        />
      </RemovableRow>
      <DateRow title="Date" date={value} onChange={onChange} />
    </ListSection>
  );
}

interface Props {
  control: Control<EquipmentFormValues>;
  itemId: string;
}

export function ServiceEntryFields({ control, itemId }: Props) {
  const entriesQuery = useServiceEntriesQuery(itemId);
  const newEntries = useFieldArray({ control, name: 'newEntries' });
  const { value: removedIds, onChange: setRemovedIds } = useController({
    control,
    name: 'removedEntryIds',
  }).field;

  // After a partly failed save, the server already has some of the new entries.
  const editedIds = [...removedIds, ...newEntries.fields.map(({ entryId }) => entryId)];
  const unchangedEntries = entriesQuery.data?.filter(({ id }) => !editedIds.includes(id));

  function addEntry() {
    newEntries.append(
      { entryId: generateUuid(), date: getLocalCalendarDate(), note: '' },
      { focusName: `newEntries.${newEntries.fields.length}.note` },
    );
  }

  function removeEntry(entryId: string) {
    const index = newEntries.fields.findIndex((entry) => entry.entryId === entryId);
    if (index >= 0) newEntries.remove(index);
    setRemovedIds([...removedIds, entryId]);
  }

  return (
    <>
      {newEntries.fields.map(({ id, entryId }, index) => (
        <NewEntrySection
          key={id}
          control={control}
          index={index}
          onRemove={() => removeEntry(entryId)}
        />
      ))}
      <ListSection label="Service history" leadingWidth={30}>
        <AddRow title="Add service entry" onPress={addEntry} />
        {!unchangedEntries && <SectionPlaceholder query={entriesQuery} />}
        {unchangedEntries?.map((entry) => (
          <RemovableRow
            key={entry.id}
            label={`Remove the entry of ${formatCalendarDate(entry.date)}`}
            onRemove={() => removeEntry(entry.id)}
          >
            <ServiceEntryRow entry={entry} />
          </RemovableRow>
        ))}
        {entriesQuery.hasNextPage && (
          <ListRow
            title="Show earlier entries"
            titleColor="primary"
            onPress={() => void entriesQuery.fetchNextPage()}
          />
        )}
      </ListSection>
    </>
  );
}
