import { useMutation } from '@tanstack/react-query';

import { useApi } from '@app/api/useApi';
import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useServices } from '@app/services/ServicesContext';

import { uploadImport } from '../api';
import { CsvAccessGuard } from '../components/CsvAccessGuard';
import { ImportIntroduction } from '../components/ImportIntroduction';
import { PreviewErrorCard } from '../components/PreviewErrorCard';

export function CsvImportScreen({ route, navigation }: ScreenProps<'CsvImport'>) {
  const { orgId } = route.params;
  const api = useApi();
  const { files } = useServices();

  const pickMutation = useMutation({
    mutationFn: async () => {
      const file = await files.pickDocument('csv');
      if (!file) return;
      const report = await uploadImport(api, orgId, { file, dryRun: true });
      if (navigation.isFocused()) navigation.navigate('CsvColumns', { orgId, file, report });
    },
  });

  return (
    <ScreenLayout title="Import">
      <CsvAccessGuard orgId={orgId}>
        <ScrollContent>
          <ImportIntroduction />
        </ScrollContent>
        <BottomBar>
          <PreviewErrorCard error={pickMutation.error} />
          <AppButton
            label="Choose a CSV file"
            isPending={pickMutation.isPending}
            onPress={pickMutation.mutate}
          />
        </BottomBar>
      </CsvAccessGuard>
    </ScreenLayout>
  );
}
