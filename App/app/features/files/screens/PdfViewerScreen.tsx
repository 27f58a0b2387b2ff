import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@app/api/ApiError';
import { createApiClient } from '@app/api/createApiClient';
import { useApi } from '@app/api/useApi';
import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SkeletonBlock } from '@app/components/Skeleton';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useServices } from '@app/services/ServicesContext';
import { spacing } from '@app/theme/metrics';

export function PdfViewerScreen({ route: { params }, navigation }: ScreenProps<'PdfViewer'>) {
  const services = useServices();
  const { PdfView } = services.views;
  const sessionApi = useApi();
  const showToast = useToast();
  const [hasRenderError, setHasRenderError] = useState(false);

  const fileQuery = useQuery({
    queryKey: ['pdfFile', params],
    queryFn() {
      if ('file' in params) return params.file;
      const api = params.finderToken
        ? createApiClient({ services, token: params.finderToken })
        : sessionApi;
      return api.downloadFile(params.path, {
        fileName: params.fileName,
        mimeType: 'application/pdf',
      });
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  const file = fileQuery.data;
  const shareMutation = useMutation({
    mutationFn: services.sharing.shareFile,
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });

  return (
    <ScreenLayout
      title={'file' in params ? params.file.name : params.fileName}
      leftAction={{ label: 'Done', onPress: () => navigation.goBack() }}
      rightAction={
        file && { label: 'Share', isEmphasized: true, onPress: () => shareMutation.mutate(file) }
      }
    >
      {!file && (
        <View style={styles.placeholder}>
          <QueryPlaceholder query={fileQuery} skeleton={<SkeletonBlock height={480} />} />
        </View>
      )}
      {file && !hasRenderError && (
        <PdfView
          source={{ uri: file.uri }}
          onError={() => setHasRenderError(true)}
          style={styles.pdf}
        />
      )}
      {hasRenderError && (
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title="Can’t show this PDF"
          message="It may be damaged or protected by a password. Use Share to open it in another app."
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, padding: spacing.lg },
  pdf: { flex: 1 },
});
