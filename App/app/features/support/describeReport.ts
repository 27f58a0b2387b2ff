import { getOppositeSide } from '@tapsake/data/chat/messageRules';
import type { Report, ReportResolution } from '@tapsake/data/support/schemas';

import type { GlyphName } from '@app/components/Glyph';

const ROLE_NAMES = {
  found: { owner: 'Owner', other: 'Finder' },
  loan: { owner: 'Lender', other: 'Borrower' },
};

export const RESOLUTION_STYLES: Record<ReportResolution, { label: string; icon: GlyphName }> = {
  dismissed: { label: 'Dismissed', icon: 'check' },
  thread_closed: { label: 'Conversation closed', icon: 'lock-outline' },
  account_suspended: { label: 'Account suspended', icon: 'account-cancel-outline' },
};

export function getReportRoles({ threadKind, reporterSide }: Report) {
  const roleNames = ROLE_NAMES[threadKind];
  return {
    reporterRole: roleNames[reporterSide],
    reportedRole: roleNames[getOppositeSide(reporterSide)],
  };
}
