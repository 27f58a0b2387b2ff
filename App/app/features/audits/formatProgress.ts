import type { AuditTally } from '@tapsake/data/audits/schemas';

import { formatInteger } from '@app/utils/formatCounts';

/** "9 of 12". */
export function formatProgress({ presentCount, expectedCount }: AuditTally): string {
  return `${formatInteger(presentCount)} of ${formatInteger(expectedCount)}`;
}
