import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { isFlagged } from '@tapsake/data/audits/lineRules';
import {
  type AuditLine,
  flagFieldsSchema,
  MAX_AUDIT_NOTE_LENGTH,
} from '@tapsake/data/audits/schemas';

import { FormField } from '@app/components/FormField';
import { FormLayout } from '@app/components/FormLayout';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { getCategoryStyle } from '@app/features/items/categoryStyles';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { LineStatusChip } from '../components/LineStatusChip';
import { ReplicaLoader } from '../components/ReplicaLoader';
import { useLineChangeMutation } from '../hooks/useLineChangeMutation';
import type { AuditReplica } from '../replica/AuditReplica';

const TITLE = 'Flag Item';

function FlagForm({ replica, line }: { replica: AuditReplica; line: AuditLine }) {
  const navigation = useAppNavigation();
  const { mutate: saveChange, isPending, isSuccess } = useLineChangeMutation(replica);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(flagFieldsSchema),
    defaultValues: { note: line.note ?? '' },
  });

  // A local save can end before the next render, which disables the form's discard guard.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const saveFlag = handleSubmit(({ note }) => saveChange({ type: 'flag', lineId: line.id, note }));

  return (
    <FormLayout
      title={TITLE}
      hasUnsavedChanges={formState.isDirty}
      isSaving={isPending || isSuccess}
      onSave={() => void saveFlag()}
    >
      <ListSection>
        <ListRow
          title={line.name}
          detail={line.assetNumber ?? line.serialNumber ?? line.category}
          leading={<IconTile {...getCategoryStyle(line.category)} size={44} />}
          trailing={<LineStatusChip line={line} />}
        />
      </ListSection>
      <ListSection footer="The flag and its note appear in the report. They don’t change whether the item is present.">
        <FormField
          control={control}
          name="note"
          label="Note"
          placeholder="Such as damaged, or out for repair"
          characterLimit={MAX_AUDIT_NOTE_LENGTH}
          multiline
          autoFocus
        />
      </ListSection>
      {isFlagged(line) && (
        <ListSection>
          <ListRow
            title="Remove flag"
            titleColor="error"
            onPress={() => saveChange({ type: 'unflag', lineId: line.id })}
          />
        </ListSection>
      )}
    </FormLayout>
  );
}

export function AuditFlagScreen({ route }: ScreenProps<'AuditFlag'>) {
  const { audit, line } = route.params;
  return (
    <ReplicaLoader audit={audit} title={TITLE}>
      {(replica) => <FlagForm replica={replica} line={line} />}
    </ReplicaLoader>
  );
}
