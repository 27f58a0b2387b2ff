import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import {
  MAX_REPORT_REASON_LENGTH,
  type ReportRequest,
  reportRequestSchema,
} from '@tapsake/data/chat/schemas';

import { getErrorMessage } from '@app/api/ApiError';
import { useApiMutation } from '@app/api/useApiMutation';
import { Footnote } from '@app/components/Footnote';
import { FormField } from '@app/components/FormField';
import { FormLayout } from '@app/components/FormLayout';
import { ListSection } from '@app/components/ListSection';
import { NoticeCard } from '@app/components/NoticeCard';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';

import { useThreadApi } from '../hooks/useThreadApi';

export function ThreadReportScreen({ route, navigation }: ScreenProps<'ThreadReport'>) {
  const { threadId, finderToken } = route.params;
  const api = useThreadApi(finderToken);
  const showToast = useToast();
  const [reportId] = useState(() => generateUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportRequestSchema),
    defaultValues: { id: reportId, reason: '' },
  });

  const reportMutation = useApiMutation({
    mutationFn: (report: ReportRequest) => api.post(`/api/threads/${threadId}/reports`, report),
    onSuccess: () => showToast({ tone: 'success', title: 'Report sent. Thank you.' }),
    // The form shows the error, because a toast would cover the typed text.
    onError: () => undefined,
  });
  const sendReport = handleSubmit((report) =>
    reportMutation.mutate(report, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <FormLayout
      title="Report"
      saveLabel="Submit"
      hasUnsavedChanges={formState.isDirty}
      isSaving={reportMutation.isPending}
      onSave={() => void sendReport()}
    >
      {reportMutation.error && (
        <NoticeCard tone="danger" title={getErrorMessage(reportMutation.error)} />
      )}
      <ListSection>
        <FormField
          control={control}
          name="reason"
          label="What’s wrong?"
          placeholder="Spam, threats, a demand for money…"
          characterLimit={MAX_REPORT_REASON_LENGTH}
          multiline
          autoFocus
        />
      </ListSection>
      <Footnote
        icon="shield-check-outline"
        text="Tapsake’s moderators will be able to read this conversation. The other person isn’t told that you reported it."
      />
      <Footnote
        icon="cancel"
        text="Reporting doesn’t stop new messages. To stop them, also block the conversation."
      />
    </FormLayout>
  );
}
