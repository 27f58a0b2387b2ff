import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SkeletonBlock } from '@app/components/Skeleton';
import { useThreadApi } from '@app/features/chat/hooks/useThreadApi';
import { useBottomInset } from '@app/hooks/useBottomInset';
import type { ScreenProps } from '@app/navigation/RootStack';
import type { LocalFile } from '@app/services/FileService';
import { useServices } from '@app/services/ServicesContext';

import { useShareAction } from '../hooks/useShareAction';

function PdfDocument({ file }: { file: LocalFile }) {
  const { PdfView } = useServices().views;
  const bottomInset = useBottomInset();
  const [hasRenderError, setHasRenderError] = useState(false);

  if (hasRenderError) {
    return (
      <ScrollContent>
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title="Can’t show this PDF"
          message="It may be damaged or protected by a password. Use Share to open it in another app."
        />
      </ScrollContent>
    );
  }
  return (
    <PdfView
      source={{ uri: file.uri }}
      onError={() => setHasRenderError(true)}
      style={{ flex: 1, marginBottom: bottomInset }}
    />
  );
}

export function PdfViewerScreen({ route: { params }, navigation }: ScreenProps<'PdfViewer'>) {
  const api = useThreadApi('file' in params ? undefined : params.finderToken);

  async function loadFile(): Promise<LocalFile> {
    if ('file' in params) return params.file;
    const { path, fileName } = params;
    return api.downloadFile(path, { fileName, mimeType: 'application/pdf' });
  }

  const fileQuery = useQuery({
    queryKey: ['pdfFile', params],
    queryFn: loadFile,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  const file = fileQuery.data;
  const shareAction = useShareAction(async () => file ?? loadFile());

  return (
    <ScreenLayout
      title={'file' in params ? params.file.name : params.fileName}
      leftAction={{ label: 'Done', onPress: () => navigation.goBack() }}
      rightAction={file && shareAction}
    >
      {file ? (
        <PdfDocument file={file} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={fileQuery} skeleton={<SkeletonBlock height={480} />} />
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
