import { onlineManager, useQueryClient } from '@tanstack/react-query';

import type { Audit } from '@tapsake/data/audits/schemas';

import { getErrorMessage } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import type { LocalFile } from '@app/services/FileService';
import { useServices } from '@app/services/ServicesContext';
import { formatCalendarDate } from '@app/utils/formatDates';

import { refreshReplica } from '../hooks/useReplicaQuery';
import type { AuditReplica } from '../replica/AuditReplica';
import { buildReportHtml } from './buildReportHtml';

/** Opens the uploaded PDF if it is current. Otherwise renders one, opens it and uploads it. */
export function OpenReportButton({ replica }: { replica: AuditReplica }) {
  const api = useApi();
  const { files } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const uploadMutation = useApiMutation({
    mutationFn: ({ audit, file }: { audit: Audit; file: LocalFile }) =>
      api.uploadFile(`/api/audits/${audit.id}/pdf`, {
        method: 'PUT',
        file,
        fields: { revision: String(audit.revision) },
      }),
    onError: (error) =>
      showToast({
        tone: 'danger',
        title: 'The PDF wasn’t uploaded',
        message: getErrorMessage(error),
      }),
  });

  const reportMutation = useApiMutation({
    async mutationFn() {
      await refreshReplica(queryClient, replica);
      const state = replica.getState();
      const { audit } = state;
      const fileName = `${audit.siteName} audit ${formatCalendarDate(audit.startedAt)}.pdf`;
      const matchesServer = !state.hasLocalChanges && onlineManager.isOnline();
      if (matchesServer && audit.pdfUrl) return { path: audit.pdfUrl, fileName };

      const html = buildReportHtml(state);
      const file = await files.renderPdf({ html, fileName, paperSize: 'a4' });
      if (matchesServer) uploadMutation.mutate({ audit, file });
      return { file };
    },
  });

  return (
    <AppButton
      label="Open PDF"
      icon="file-document-outline"
      isPending={reportMutation.isPending}
      onPress={() =>
        reportMutation.mutate(undefined, {
          onSuccess: (params) => navigation.navigate('PdfViewer', params),
        })
      }
    />
  );
}
