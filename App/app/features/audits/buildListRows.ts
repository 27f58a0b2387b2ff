import type { AuditLine } from '@tapsake/data/audits/schemas';

import { matchesSearch } from '@app/utils/searchText';

import type { AuditState } from './replica/AuditReplica';

export type AuditListRow =
  | { type: 'title'; key: string; title: string }
  | { type: 'line'; key: string; line: AuditLine; isFirst: boolean; isLast: boolean };

function groupLinesByTitle({ audit, lineIndex }: AuditState): Record<string, AuditLine[]> {
  if (audit.finishedAt) {
    return {
      Missing: lineIndex.listLinesByName('missing'),
      Flagged: lineIndex.listLinesByName('flagged'),
      Unexpected: lineIndex.listLinesByName('unexpected'),
      Present: lineIndex.listLinesByName('present'),
    };
  }
  return {
    'Still to scan': lineIndex.listLinesByName('missing'),
    Unexpected: lineIndex.listLinesNewestFirst('unexpected'),
    Scanned: lineIndex.listLinesNewestFirst('present'),
  };
}

function buildSectionRows(title: string, lines: AuditLine[]): AuditListRow[] {
  if (lines.length === 0) return [];
  const lineRows = lines.map((line, index): AuditListRow => ({
    type: 'line',
    key: `${title}.${line.id}`,
    line,
    isFirst: index === 0,
    isLast: index === lines.length - 1,
  }));
  return [{ type: 'title', key: title, title }, ...lineRows];
}

/** Flattens the sections that have a line matching `search`. */
export function buildListRows(state: AuditState, search: string | undefined): AuditListRow[] {
  const isMatch = ({ name, serialNumber, assetNumber }: AuditLine) =>
    !search || matchesSearch([name, serialNumber, assetNumber].join(' '), search);
  return Object.entries(groupLinesByTitle(state)).flatMap(([title, lines]) =>
    buildSectionRows(title, lines.filter(isMatch)),
  );
}
