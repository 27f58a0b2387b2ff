import type { Report } from '@tapsake/data/support/schemas';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { StatusChip } from '@app/components/StatusChip';
import { ToneIcon } from '@app/components/ToneIcon';
import { UserAvatar } from '@app/components/UserAvatar';

import { getReportRoles } from '../describeReport';

interface ParticipantRowProps {
  roleName: string;
  displayName?: string | null;
  isSuspended?: boolean;
}

function ParticipantRow({ roleName, displayName, isSuspended }: ParticipantRowProps) {
  if (!displayName) {
    return (
      <ListRow
        title={roleName}
        detail="No account"
        leading={<ToneIcon icon="incognito" tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={displayName}
      detail={roleName}
      leading={<UserAvatar name={displayName} />}
      trailing={isSuspended && <StatusChip label="Suspended" tone="danger" />}
    />
  );
}

export function ReportParticipants({ report }: { report: Report }) {
  const { reporterRole, reportedRole } = getReportRoles(report);
  return (
    <>
      <ListSection label="Report about">
        <ParticipantRow
          roleName={reportedRole}
          displayName={report.reportedUser?.displayName}
          isSuspended={report.reportedUser?.isSuspended}
        />
      </ListSection>
      <ListSection label="Reported by">
        <ParticipantRow roleName={reporterRole} displayName={report.reporterName} />
      </ListSection>
    </>
  );
}
