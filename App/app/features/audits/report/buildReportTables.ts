import dayjs from 'dayjs';

import { isFlagged } from '@tapsake/data/audits/lineRules';
import type { Audit, AuditLine } from '@tapsake/data/audits/schemas';
import type { LineGroup } from '@tapsake/data/audits/tally';

import { describeOrigin, describePresence } from '../describeLine';
import type { AuditState } from '../replica/AuditReplica';

/** `lineLength` is the number of characters that safely fit on one line of the column. */
export const REPORT_COLUMNS = [
  { title: 'No.', widthPercent: 5, lineLength: 4 },
  { title: 'Item', widthPercent: 22, lineLength: 24 },
  { title: 'Serial number', widthPercent: 18, lineLength: 18 },
  { title: 'Asset no.', widthPercent: 10, lineLength: 9 },
  { title: 'Held by', widthPercent: 12, lineLength: 13 },
  { title: 'Result and notes', widthPercent: 33, lineLength: 42 },
];

const TABLE_ORDER: LineGroup[] = ['missing', 'flagged', 'unexpected', 'present'];

export interface ReportTable {
  group: LineGroup;
  /** Plain text, one cell for each of REPORT_COLUMNS. */
  rows: string[][];
}

const formatMarkTime = (timestamp: string) => dayjs(timestamp).format('D MMM, HH:mm');

function describeResult(audit: Audit, line: AuditLine): string {
  const flagText = line.note ? `Flagged: ${line.note.replace(/\s+/g, ' ')}` : 'Flagged';
  const parts = [
    describePresence(audit, line, formatMarkTime) ?? 'Not found',
    describeOrigin(audit, line),
    line.isLost && 'Marked lost',
    isFlagged(line) && flagText,
  ];
  return parts.filter(Boolean).join('\n');
}

export function buildReportTables({ audit, lineIndex }: AuditState): ReportTable[] {
  return TABLE_ORDER.map((group) => ({
    group,
    rows: lineIndex
      .listLinesByName(group)
      .map((line, index) => [
        String(index + 1),
        line.itemId ? line.name : `${line.name}\n${line.tagUid ?? ''}`,
        line.serialNumber ?? '',
        line.assetNumber ?? '',
        line.holderName ?? '',
        describeResult(audit, line),
      ]),
  }));
}
