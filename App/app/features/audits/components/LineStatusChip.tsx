import { isPresent } from '@tapsake/data/audits/lineRules';
import type { AuditLine } from '@tapsake/data/audits/schemas';

import { StatusChip } from '@app/components/StatusChip';

export function LineStatusChip({ line }: { line: AuditLine }) {
  if (!line.isExpected) return <StatusChip label="Unexpected" tone="info" />;
  return isPresent(line) ? (
    <StatusChip label="Present" tone="success" />
  ) : (
    <StatusChip label="Missing" tone="danger" />
  );
}
