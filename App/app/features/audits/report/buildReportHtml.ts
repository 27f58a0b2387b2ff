import dayjs from 'dayjs';
import escapeHtml from 'escape-html';

import type { Audit, AuditTally } from '@tapsake/data/audits/schemas';
import type { LineGroup } from '@tapsake/data/audits/tally';

import { BRAND_MARK_SVG } from '@app/components/brandMarkSvg';
import { formatInteger } from '@app/utils/formatCounts';
import { capitalizeFirstLetter, joinDetails } from '@app/utils/formatText';

import type { AuditState } from '../replica/AuditReplica';
import { buildReportTables, REPORT_COLUMNS } from './buildReportTables';
import { estimateRowHeight, paginateTables, type TableFragment } from './paginateTables';
import { REPORT_STYLESHEET } from './reportStylesheet';

const TALLY_ORDER: LineGroup[] = ['expected', 'present', 'missing', 'flagged', 'unexpected'];

const EXPLANATION =
  'Expected items were assigned to the site when the audit started. An item is present if its NFC tag ' +
  'was scanned or an auditor marked it manually. A flag is counted in addition to the item’s result. ' +
  'Unexpected tags do not reduce the number of missing items.';

const LOCAL_CHANGES_WARNING =
  '<strong class="flagged">Provisional: made before this audit was fully uploaded.</strong>';

const formatReportTime = (timestamp: string) =>
  dayjs(timestamp).format('D MMMM YYYY, HH:mm [(UTC]Z[)]');

const formatGroupCount = (tally: AuditTally, group: LineGroup) =>
  formatInteger(tally[`${group}Count`]);

function renderSummary({ audit, hasLocalChanges }: AuditState): string {
  const detailRows = Object.entries({
    Organization: audit.orgName,
    Site: audit.siteName,
    Started: formatReportTime(audit.startedAt),
    Finished: formatReportTime(audit.finishedAt ?? audit.startedAt),
    Auditors: audit.auditors.map(({ name }) => name).join(', '),
  }).map(([label, value]) => `<dt>${label}</dt><dd>${escapeHtml(value)}</dd>`);
  const counts = TALLY_ORDER.map(
    (group) =>
      `<p class="${group}"><strong>${formatGroupCount(audit.tally, group)}</strong> ${group}</p>`,
  );
  return `
    <h1>Asset audit report</h1>
    <dl>${detailRows.join('')}</dl>
    <div class="tally">${counts.join('')}</div>
    <p class="explanation">${EXPLANATION} ${hasLocalChanges ? LOCAL_CHANGES_WARNING : ''}</p>`;
}

function renderRow(cells: string[]): string {
  const cellElements = cells.map((text) => `<td>${escapeHtml(text)}</td>`);
  return `<tr style="height: ${estimateRowHeight(cells)}px">${cellElements.join('')}</tr>`;
}

function renderFragment({ tally }: Audit, { group, rows, isContinued }: TableFragment): string {
  const suffix = isContinued ? 'continued' : formatGroupCount(tally, group);
  const headings = REPORT_COLUMNS.map(
    ({ title, widthPercent }) => `<th style="width: ${widthPercent}%">${title}</th>`,
  );
  return `
    <h2 class="${group}">${capitalizeFirstLetter(group)} items <span>(${suffix})</span></h2>
    <table>
      <thead><tr>${headings.join('')}</tr></thead>
      <tbody>${rows.map(renderRow).join('')}</tbody>
    </table>`;
}

/** The report of a finished audit, as A4 pages. */
export function buildReportHtml(state: AuditState): string {
  const { audit } = state;
  const title = escapeHtml(joinDetails(`${audit.siteName} audit`, audit.orgName));
  const pages = paginateTables(buildReportTables(state));
  const pageElements = pages.map(
    (fragments, index) => `
      <section>
        <header>${BRAND_MARK_SVG}<strong>Tapsake</strong><span>${title}</span>Page ${index + 1} of ${pages.length}</header>
        ${index === 0 ? renderSummary(state) : ''}
        ${fragments.map((fragment) => renderFragment(audit, fragment)).join('')}
      </section>`,
  );
  return `<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${title}</title><style>${REPORT_STYLESHEET}</style></head>
      <body>${pageElements.join('')}</body>
    </html>`;
}
