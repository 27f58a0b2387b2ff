import { StyleSheet } from 'react-native';

import {
  canMapColumn,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '@tapsake/data/csv/importFields';
import type { ImportColumn } from '@tapsake/data/csv/schemas';

import { AppText } from '@app/components/AppText';
import { ListRow } from '@app/components/ListRow';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

interface Props {
  column: ImportColumn;
  columnIndex: number;
  field: ImportField | undefined;
  onChange: (field: ImportField | null) => void;
}

export function ColumnRow({ column, columnIndex, field, onChange }: Props) {
  const showMenu = useOptionMenu();
  const title = column.header || `Column ${columnIndex + 1}`;

  function showFieldMenu() {
    const fieldOptions = IMPORT_FIELDS.filter((option) => canMapColumn(option, column.header)).map(
      (option) => ({
        label: IMPORT_FIELD_LABELS[option],
        isSelected: option === field,
        onPress: () => onChange(option),
      }),
    );
    showMenu(`Import “${title}” as`, [
      ...(field ? [{ label: 'Ignore this column', onPress: () => onChange(null) }] : []),
      ...fieldOptions,
    ]);
  }

  return (
    <ListRow
      title={title}
      detail={column.sampleValue || 'Empty'}
      trailing={
        <AppText color={field ? 'primary' : 'textSecondary'} style={styles.field}>
          {field ? IMPORT_FIELD_LABELS[field] : 'Ignored'}
        </AppText>
      }
      onPress={showFieldMenu}
    />
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '50%', textAlign: 'right' },
});
