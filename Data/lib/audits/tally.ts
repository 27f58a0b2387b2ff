import { isFlagged, isPresent } from './lineRules.ts';
import type { AuditLine, AuditTally } from './schemas.ts';

/** The lines that each count covers. An unexpected line whose scan was undone is in no group. */
export const LINE_GROUP_PREDICATES = {
  expected: (line) => line.isExpected,
  present: (line) => line.isExpected && isPresent(line),
  missing: (line) => line.isExpected && !isPresent(line),
  flagged: (line) => isFlagged(line) && (line.isExpected || isPresent(line)),
  unexpected: (line) => !line.isExpected && isPresent(line),
} satisfies Record<string, (line: AuditLine) => boolean>;
export type LineGroup = keyof typeof LINE_GROUP_PREDICATES;

export function buildInitialTally(expectedCount: number): AuditTally {
  return {
    expectedCount,
    presentCount: 0,
    missingCount: expectedCount,
    flaggedCount: 0,
    unexpectedCount: 0,
  };
}

/** Returns the tally after `newLines` replace `oldLines`, without reading any other line. */
export function updateTally(
  tally: AuditTally,
  oldLines: AuditLine[],
  newLines: AuditLine[],
): AuditTally {
  function getDifference(group: LineGroup): number {
    const isInGroup = LINE_GROUP_PREDICATES[group];
    return newLines.filter(isInGroup).length - oldLines.filter(isInGroup).length;
  }
  return {
    expectedCount: tally.expectedCount + getDifference('expected'),
    presentCount: tally.presentCount + getDifference('present'),
    missingCount: tally.missingCount + getDifference('missing'),
    flaggedCount: tally.flaggedCount + getDifference('flagged'),
    unexpectedCount: tally.unexpectedCount + getDifference('unexpected'),
  };
}
