import { Keyboard, StyleSheet, View } from 'react-native';

import type { EquipmentRecord } from '@tapsake/data/equipment/schemas';

import { FormLayout } from '@app/components/FormLayout';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { FormSkeleton } from '@app/components/Skeleton';
import { useItemQuery } from '@app/features/items/hooks/useItemQuery';
import type { ScreenProps } from '@app/navigation/RootStack';
import { spacing } from '@app/theme/metrics';

import { ItemIdentityCard } from '../components/ItemIdentityCard';
import { DateFields } from '../form/DateFields';
import { ManualFields } from '../form/ManualFields';
import { ServiceEntryFields } from '../form/ServiceEntryFields';
import { useEquipmentForm } from '../form/useEquipmentForm';
import { useSaveRecordMutation } from '../form/useSaveRecordMutation';
import { useEquipmentRecordQuery } from '../hooks/useEquipmentRecordQuery';

const TITLE = 'Equipment';

interface FormProps {
  itemId: string;
  record: EquipmentRecord;
  onClose: () => void;
}

function EquipmentRecordForm({ itemId, record, onClose }: FormProps) {
  const item = useItemQuery(itemId).data;
  const form = useEquipmentForm(record);
  const { saveMutation, upload } = useSaveRecordMutation(itemId, record, form);
  const isSaving = saveMutation.isPending;
  const saveRecord = form.handleSubmit((values) => {
    Keyboard.dismiss();
    saveMutation.mutate(values, { onSuccess: onClose });
  });

  return (
    <FormLayout
      title={TITLE}
      hasUnsavedChanges={form.formState.isDirty}
      isSaving={isSaving}
      onSave={() => void saveRecord()}
    >
      {item && <ItemIdentityCard item={item} />}
      {/* An edit during a long upload would be lost when the form closes. */}
      <View style={[styles.sections, isSaving && styles.locked]}>
        <DateFields control={form.control} />
        <ManualFields control={form.control} savedManuals={record.manuals} upload={upload} />
        <ServiceEntryFields control={form.control} itemId={itemId} />
      </View>
    </FormLayout>
  );
}

export function EquipmentRecordEditScreen({
  route,
  navigation,
}: ScreenProps<'EquipmentRecordEdit'>) {
  const { itemId } = route.params;
  const recordQuery = useEquipmentRecordQuery(itemId);
  const closeForm = () => navigation.goBack();

  if (recordQuery.data) {
    return <EquipmentRecordForm itemId={itemId} record={recordQuery.data} onClose={closeForm} />;
  }
  return (
    <ScreenLayout title={TITLE} leftAction={{ label: 'Cancel', onPress: closeForm }}>
      <ScrollContent>
        <QueryPlaceholder query={recordQuery} skeleton={<FormSkeleton />} />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  locked: { pointerEvents: 'none' },
});
