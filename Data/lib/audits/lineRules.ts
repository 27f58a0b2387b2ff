import {
  type AuditEvent,
  type AuditLine,
  isTagUid,
  MAX_PRESENCE_MARK_COUNT,
  type PresenceMark,
} from './schemas.ts';

export type AuditLineFields = Omit<AuditLine, 'result'>;

export function isPresent(line: AuditLineFields): boolean {
  return line.marks.length > 0;
}

export function isFlagged(line: AuditLineFields): boolean {
  return line.note !== null;
}

/** The mark that a report cites: the first scan, or without a scan the first manual mark. */
export function findPrimaryMark({ marks }: AuditLine): PresenceMark | undefined {
  return marks.find(({ type }) => type === 'scan') ?? marks[0];
}

export function deriveLineResult(line: AuditLineFields): AuditLine {
  if (isFlagged(line)) return { ...line, result: 'flagged' };
  return { ...line, result: isPresent(line) ? 'present' : 'missing' };
}

/** The line, before any event, of a `lineId` that matches no item of the organization. */
export function buildUnknownLine(auditId: string, lineId: string): AuditLine {
  return {
    id: lineId,
    auditId,
    itemId: null,
    isExpected: false,
    name: 'Unknown tag',
    category: 'Other',
    serialNumber: null,
    assetNumber: null,
    tagUid: isTagUid(lineId) ? lineId : null,
    siteName: null,
    isLost: false,
    lastScannedAt: null,
    holderName: null,
    marks: [],
    note: null,
    result: 'missing',
  };
}

function getChangedFields({ marks }: AuditLine, event: AuditEvent, userId: string) {
  switch (event.type) {
    case 'scan':
    case 'manual': {
      const { id, type, occurredAt } = event;
      if (marks.some((mark) => mark.id === id)) return {};
      return {
        marks: [...marks, { id, type, occurredAt, userId }].slice(-MAX_PRESENCE_MARK_COUNT),
      };
    }
    // An undo names its marks, so it cannot remove a scan that its phone had not seen.
    case 'undo':
      return { marks: marks.filter(({ id }) => !event.markIds.includes(id)) };
    case 'flag':
      return { note: event.note };
    case 'unflag':
      return { note: null };
  }
}

/** Returns the line after an event of the user `userId`. */
export function applyAuditEvent(line: AuditLine, event: AuditEvent, userId: string): AuditLine {
  return deriveLineResult({ ...line, ...getChangedFields(line, event, userId) });
}
