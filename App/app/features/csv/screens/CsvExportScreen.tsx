import { StyleSheet, View } from 'react-native';

import { EXPORT_KINDS } from '@tapsake/data/csv/schemas';

import { Footnote } from '@app/components/Footnote';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/RootStack';
import { spacing } from '@app/theme/metrics';

import { CsvAccessGuard } from '../components/CsvAccessGuard';
import { ExportRow } from '../components/ExportRow';

export function CsvExportScreen({ route }: ScreenProps<'CsvExport'>) {
  const { orgId } = route.params;
  return (
    <ScreenLayout title="Export">
      <CsvAccessGuard orgId={orgId}>
        <ScrollContent>
          <ListSection label="Share or save as a CSV file" leadingWidth={44}>
            {EXPORT_KINDS.map((kind) => (
              <ExportRow key={kind} orgId={orgId} kind={kind} />
            ))}
          </ListSection>
          <View style={styles.footnotes}>
            <Footnote
              icon="table-edit"
              text="To change many items at once, edit the items file in Excel or Sheets and import it again."
            />
            <Footnote icon="history" text="Each export appears in Activity." />
          </View>
        </ScrollContent>
      </CsvAccessGuard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: spacing.md },
});
