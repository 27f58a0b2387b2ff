import { lightColors } from '@app/theme/colors';

import { TEXT_LINE_HEIGHT } from './paginateTables';

const { text, textSecondary, separator, background, scanAccent, tones } = lightColors;

/** The margins are each page's padding, because the phones print without any. */
export const REPORT_STYLESHEET = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { font: 10px/${TEXT_LINE_HEIGHT}px -apple-system, Roboto, Helvetica, Arial, sans-serif;
         color: ${text}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact;
         -webkit-text-size-adjust: none; }
  section { padding: 56px 48px 0; }
  section + section { page-break-before: always; }
  header { display: flex; padding-bottom: 8px; border-bottom: 2px solid ${scanAccent};
           color: ${textSecondary}; white-space: nowrap; }
  .mark { flex: none; width: 20px; height: 20px; margin: -3px 6px -3px 0; }
  header strong { color: ${text}; font-size: 12px; }
  header span { flex: 1; margin: 0 12px; overflow: hidden; text-overflow: ellipsis; }
  h1 { margin: 26px 0 16px; font-size: 26px; line-height: 30px; letter-spacing: -0.4px; }
  h2 { margin: 20px 0 8px; font-size: 15px; line-height: 20px; }
  h2 span { color: ${textSecondary}; font-weight: 400; }
  dl { display: grid; grid-template-columns: 96px 1fr; font-size: 12px; line-height: 20px; }
  dt, .explanation, td:first-child { color: ${textSecondary}; }
  .tally { display: grid; grid-template-columns: repeat(5, 1fr); gap: 8px; margin: 20px 0 10px; }
  .tally p { padding: 12px; border: 1px solid ${separator}; border-radius: 8px; font-size: 11px; }
  .tally strong { display: block; font-size: 24px; line-height: 30px; }
  .present { color: ${tones.success.text}; }
  .missing { color: ${tones.danger.text}; }
  .flagged { color: ${tones.warning.text}; }
  .unexpected { color: ${tones.info.text}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit; }
  tr { page-break-inside: avoid; }
  th, td { padding: 5px 0 4px 6px; border-bottom: 1px solid ${separator}; text-align: left;
           vertical-align: top; white-space: pre-line; }
  th { background: ${background}; }
  td:nth-child(2) { font-weight: 600; }`;
