export function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => /[^\s\p{Cc}]/u.test(cell)).length;
}

/** The line that opens or closes a Markdown code block, as around a table copied from a chat. */
export function isCodeFence(cells: string[]): boolean {
  return /^`{3,} ?\w*$/.test(cells[0]?.trim() ?? '') && countFilledCells(cells) === 1;
}

/** A row of nothing but lines, such as `-----` or the `| --- | :-: |` of a Markdown table. */
export function isDivider(cells: string[]): boolean {
  return cells.every((cell) => /^[\s\p{Pd}:=_~]*$/u.test(cell));
}
