import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { SectionTitle } from '@app/components/SectionTitle';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { useLoanTemplatesQuery } from '../hooks/useLoanTemplatesQuery';
import { LoanExportSection } from './LoanExportSection';
import { LoanTemplateRow } from './LoanTemplateRow';

export function LendingToolList({ orgId, header }: { orgId: string | null; header: ReactNode }) {
  const navigation = useAppNavigation();
  const templatesQuery = useLoanTemplatesQuery(orgId);
  const addTemplate = () => navigation.navigate('NewLoanTemplate', { orgId });

  return (
    <PagedList
      query={templatesQuery}
      header={
        <>
          {header}
          <View style={styles.exportSection}>
            <LoanExportSection orgId={orgId} />
          </View>
          {Boolean(templatesQuery.data?.length) && (
            <SectionTitle title="Loan templates" action={{ label: 'Add', onPress: addTemplate }} />
          )}
        </>
      }
      renderRow={(template) => <LoanTemplateRow key={template.id} template={template} />}
      emptyState={
        <EmptyState
          icon="text-box-multiple-outline"
          title="No loan templates yet"
          message="A template fills in the borrower and the due date when you lend."
        >
          <AppButton label="New template" onPress={addTemplate} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  exportSection: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
