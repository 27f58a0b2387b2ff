/**
 * Matches a cell that an export prefixes with an apostrophe: a formula, a number whose leading
 * zeros or last digits Excel would drop, or text that `unescapeCell` would otherwise shorten.
 */
export const UNSAFE_CELL_PATTERN = /^(['`]*[=+\-@]|[\t\r]|0\d+$|\d{12,}$|['`]+\d+$)/;

const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const ESCAPE_PREFIX_PATTERN = /^['`](?=['`]*([=+\-@]|\d+$))/;

/** Removes an exporter's escape: an apostrophe, Snipe-IT's backtick, or Excel's `="0042"`. */
export function unescapeCell(cell: string): string {
  return cell.replace(TEXT_FORMULA_PATTERN, '$1').replace(ESCAPE_PREFIX_PATTERN, '');
}
