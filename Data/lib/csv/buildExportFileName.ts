import type { ExportKind } from './schemas.ts';

/** `date` is a calendar date, `YYYY-MM-DD`. */
export function buildExportFileName(kind: ExportKind, date: string): string {
  return `tapsake-${kind}-${date}.csv`;
}
