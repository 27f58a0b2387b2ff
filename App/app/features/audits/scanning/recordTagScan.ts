import { isTagUid } from '@tapsake/data/audits/schemas';

import { joinDetails } from '@app/utils/formatText';

import { describeOrigin } from '../describeLine';
import type { AuditReplica, LineChange } from '../replica/AuditReplica';

export interface ScanFeedback {
  outcome: 'present' | 'repeated' | 'unexpected' | 'failed';
  title: string;
  message: string;
  /** The change that reverts the scan. */
  undoChange?: LineChange;
  isNfcDisabled?: boolean;
}

const UNREADABLE_TAG_FEEDBACK: ScanFeedback = {
  outcome: 'failed',
  title: 'Couldn’t read that tag',
  message: 'Hold your phone still and try again.',
};

const STORAGE_ERROR_FEEDBACK: ScanFeedback = {
  outcome: 'failed',
  title: 'That scan wasn’t saved',
  message: 'Free up space on your phone, then scan it again.',
};

/** The UID alone identifies a tag, so a tap needs no read and works with a damaged URL. */
export async function recordTagScan(
  replica: AuditReplica,
  tagUid: string,
  userId: string,
): Promise<ScanFeedback> {
  if (!isTagUid(tagUid)) return UNREADABLE_TAG_FEEDBACK;
  const line = replica.getLineOfTag(tagUid);
  const earlierScans = line.marks.filter(({ type }) => type === 'scan');
  const repeatFeedback: ScanFeedback = {
    outcome: 'repeated',
    title: line.name,
    message: 'Already scanned',
  };
  // A repeat of another member's scan is recorded, because that member may be undoing theirs.
  if (earlierScans.some((scan) => scan.userId === userId)) return repeatFeedback;

  const event = await replica.recordChange({ type: 'scan', lineId: line.id }).catch(() => null);
  if (!event) return STORAGE_ERROR_FEEDBACK;
  if (earlierScans.length > 0) return repeatFeedback;

  return {
    outcome: line.isExpected ? 'present' : 'unexpected',
    title: line.name,
    message: joinDetails(
      line.isExpected ? 'Present' : 'Unexpected',
      describeOrigin(replica.getState().audit, line),
      line.isLost && 'Marked lost',
    ),
    undoChange: { type: 'undo', lineId: line.id, markIds: [event.id] },
  };
}
