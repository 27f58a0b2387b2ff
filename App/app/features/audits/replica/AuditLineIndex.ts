import { isPresent } from '@tapsake/data/audits/lineRules';
import type { AuditLine } from '@tapsake/data/audits/schemas';
import {
  buildInitialTally,
  LINE_GROUP_PREDICATES,
  type LineGroup,
  updateTally,
} from '@tapsake/data/audits/tally';

import { normalizeSearchText } from '../../../utils/searchText';

function sortLines(lines: AuditLine[], getSortKey: (line: AuditLine) => string): AuditLine[] {
  return lines
    .map((line) => ({ line, sortKey: `${getSortKey(line)}\0${line.id}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ line }) => line);
}

/** Pads each number, so that "Pallet 2" sorts before "Pallet 10". */
function getNameSortKey({ name }: AuditLine): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** The lines of an audit with their tally and two orders. A change takes constant time. */
export class AuditLineIndex {
  tally = buildInitialTally(0);
  /** Iterates by name. A line that is added later comes last. */
  private readonly linesById = new Map<string, AuditLine>();
  /** Iterates in the order in which the lines became present. */
  private readonly presentLinesById: Map<string, AuditLine>;
  private readonly lineIdsByTagUid = new Map<string, string>();

  constructor(lines: AuditLine[]) {
    const presentLines = sortLines(
      lines.filter(isPresent),
      ({ marks }) => marks[0]?.occurredAt ?? '',
    );
    this.presentLinesById = new Map(presentLines.map((line) => [line.id, line]));
    for (const line of sortLines(lines, getNameSortKey)) this.setLine(line);
  }

  setLine(line: AuditLine): void {
    const oldLine = this.findLine(line.id);
    this.tally = updateTally(this.tally, oldLine ? [oldLine] : [], [line]);
    this.linesById.set(line.id, line);
    if (isPresent(line)) this.presentLinesById.set(line.id, line);
    else this.presentLinesById.delete(line.id);
    if (line.tagUid && line.itemId) this.lineIdsByTagUid.set(line.tagUid, line.id);
  }

  findLine(lineId: string): AuditLine | undefined {
    return this.linesById.get(lineId);
  }

  findLineIdByTagUid(tagUid: string): string | undefined {
    return this.lineIdsByTagUid.get(tagUid);
  }

  listLinesByName(group: LineGroup): AuditLine[] {
    return [...this.linesById.values()].filter(LINE_GROUP_PREDICATES[group]);
  }

  listLinesNewestFirst(group: 'present' | 'unexpected'): AuditLine[] {
    return [...this.presentLinesById.values()].filter(LINE_GROUP_PREDICATES[group]).reverse();
  }
}
