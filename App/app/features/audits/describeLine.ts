import { findPrimaryMark } from '@tapsake/data/audits/lineRules';
import type { Audit, AuditLine } from '@tapsake/data/audits/schemas';

import { formatDay, formatTimeOrDay } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

/** "Scanned 10:21 by Ben". Null for a missing line. */
export function describePresence(
  audit: Audit,
  line: AuditLine,
  formatTime: (timestamp: string) => string,
): string | null {
  const mark = findPrimaryMark(line);
  if (!mark) return null;
  const action = mark.type === 'scan' ? 'Scanned' : 'Marked manually';
  const auditor = audit.auditors.find(({ id }) => id === mark.userId);
  return `${action} ${formatTime(mark.occurredAt)}${auditor ? ` by ${auditor.name}` : ''}`;
}

/** Why the line is unexpected. Null for an expected line. */
export function describeOrigin(audit: Audit, line: AuditLine): string | null {
  if (line.isExpected) return null;
  if (!line.itemId) return 'Not an item of this organization';
  if (line.siteName === audit.siteName) return 'Added after the audit started';
  return line.siteName ? `Belongs at ${line.siteName}` : 'Not assigned to a site';
}

/** The most likely location of a missing item. */
function describeAbsence({ holderName, tagUid, lastScannedAt }: AuditLine): string | null {
  if (holderName) return `Held by ${holderName}`;
  if (!tagUid) return 'No tag';
  return lastScannedAt ? `Last scanned ${formatDay(lastScannedAt)}` : null;
}

/** The detail line of a row. It falls back to the category. */
export function describeLine(audit: Audit, line: AuditLine): string {
  const details = joinDetails(
    line.assetNumber ?? line.serialNumber,
    line.isLost && 'Marked lost',
    describeOrigin(audit, line) ??
      describePresence(audit, line, formatTimeOrDay) ??
      describeAbsence(line),
  );
  return details || line.category;
}
