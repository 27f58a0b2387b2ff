import { REPORT_COLUMNS, type ReportTable } from './buildReportTables';

// The report sets its own page breaks, because the web view of iOS neither repeats a table's
// header nor numbers pages. Lengths are CSS pixels.

export const TEXT_LINE_HEIGHT = 14;
const ROW_PADDING = 10;
const TABLE_HEADING_HEIGHT = 72;
const SUMMARY_HEIGHT = 340;
/** An A4 page is 1,122 high; this leaves the margins, the page header and a reserve. */
const PAGE_CONTENT_HEIGHT = 940;

/** The rows of one table that are on one page. */
export interface TableFragment extends ReportTable {
  isContinued: boolean;
}

function countTextLines(text: string, lineLength: number): number {
  // East Asian characters are twice as wide as Latin ones.
  const paragraphs = text.replace(/[\u2e80-\ud7af]/g, '__').split('\n');
  return paragraphs.reduce((count, { length }) => count + Math.ceil(length / lineLength), 0);
}

export function estimateRowHeight(cells: string[]): number {
  const lineCounts = REPORT_COLUMNS.map(({ lineLength }, index) =>
    countTextLines(cells[index] ?? '', lineLength),
  );
  return Math.max(...lineCounts) * TEXT_LINE_HEIGHT + ROW_PADDING;
}

/** Returns the fragments of each page. A table without rows is left out. */
export function paginateTables(tables: ReportTable[]): TableFragment[][] {
  let page: TableFragment[] = [];
  let usedHeight = SUMMARY_HEIGHT;
  const pages = [page];

  for (const { group, rows } of tables) {
    let fragment: TableFragment | null = null;
    for (const [index, cells] of rows.entries()) {
      const rowHeight = estimateRowHeight(cells);
      if (usedHeight + (fragment ? 0 : TABLE_HEADING_HEIGHT) + rowHeight > PAGE_CONTENT_HEIGHT) {
        page = [];
        pages.push(page);
        usedHeight = 0;
        fragment = null;
      }
      if (!fragment) {
        fragment = { group, rows: [], isContinued: index > 0 };
        page.push(fragment);
        usedHeight += TABLE_HEADING_HEIGHT;
      }
      fragment.rows.push(cells);
      usedHeight += rowHeight;
    }
  }
  return pages;
}
