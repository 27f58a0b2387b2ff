import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import type { Thread } from '@tapsake/data/chat/schemas';
import { MAX_MESSAGE_LENGTH } from '@tapsake/data/limits';
import { type SupportRequest, supportRequestSchema } from '@tapsake/data/support/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { Footnote } from '@app/components/Footnote';
import { FormField } from '@app/components/FormField';
import { FormLayout } from '@app/components/FormLayout';
import { ListSection } from '@app/components/ListSection';
import type { ScreenProps } from '@app/navigation/RootStack';

import { TopicRow } from '../components/TopicRow';
import { TOPIC_CONTENT } from '../topicContent';

export function SupportRequestScreen({ route, navigation }: ScreenProps<'SupportRequest'>) {
  const { topic } = route.params;
  const api = useApi();
  const [requestId] = useState(() => generateUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(supportRequestSchema),
    defaultValues: { id: requestId, topic, body: '' },
  });

  const requestMutation = useApiMutation({
    mutationFn: (request: SupportRequest) => api.post<Thread>('/api/support-threads', request),
  });
  const sendRequest = handleSubmit((request) =>
    requestMutation.mutate(request, {
      onSuccess: (thread) => navigation.replace('Thread', { threadId: thread.id }),
    }),
  );

  return (
    <FormLayout
      title="New Request"
      saveLabel="Send"
      hasUnsavedChanges={formState.isDirty}
      isSaving={requestMutation.isPending}
      onSave={() => void sendRequest()}
    >
      <ListSection>
        <TopicRow topic={topic} />
        <FormField
          control={control}
          name="body"
          label="Your message"
          placeholder={TOPIC_CONTENT[topic].placeholder}
          characterLimit={MAX_MESSAGE_LENGTH}
          multiline
          autoFocus
        />
      </ListSection>
      <Footnote
        icon="clock-outline"
        text="We reply within one business day. You can add photos and PDFs once you’ve sent this."
      />
    </FormLayout>
  );
}
