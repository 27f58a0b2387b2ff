import type { Report, ReportResolution } from '@tapsake/data/support/schemas';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useConfirmation } from '@app/hooks/useConfirmation';

import { useResolutionMutation } from '../hooks/useResolutionMutation';

const ACTION_TEXTS = {
  dismissed: {
    label: 'Dismiss report',
    confirmLabel: 'Dismiss',
    message: 'The conversation stays as it is, and nobody is told.',
  },
  thread_closed: {
    label: 'Close conversation',
    confirmLabel: 'Close it',
    cancelLabel: 'Keep open',
    message: 'Both people can still read it, but neither can write in it. This can’t be undone.',
  },
  account_suspended: {
    label: 'Suspend account',
    confirmLabel: 'Suspend',
    message:
      'The reported person is signed out everywhere and can’t sign in again. The conversation closes and any subscription is cancelled. Their data is kept.',
  },
};

export function ReportActions({ report }: { report: Report }) {
  const requestConfirmation = useConfirmation();
  const resolutionMutation = useResolutionMutation(report.id);

  async function confirmResolution(resolution: ReportResolution) {
    const { label, ...texts } = ACTION_TEXTS[resolution];
    const isConfirmed = await requestConfirmation({
      ...texts,
      title: `${label}?`,
      isDestructive: resolution !== 'dismissed',
    });
    if (isConfirmed) resolutionMutation.mutate(resolution);
  }

  const renderAction = (resolution: ReportResolution) => (
    <ListRow
      title={ACTION_TEXTS[resolution].label}
      titleColor={resolution === 'dismissed' ? 'primary' : 'error'}
      isPending={resolutionMutation.isPending && resolutionMutation.variables === resolution}
      onPress={() => void confirmResolution(resolution)}
    />
  );

  return (
    <ListSection
      label="Decision"
      footer={report.reportedUser ? undefined : 'The reported person has no account to suspend.'}
    >
      {renderAction('dismissed')}
      {!report.isThreadClosed && renderAction('thread_closed')}
      {report.reportedUser?.isSuspended === false && renderAction('account_suspended')}
    </ListSection>
  );
}
