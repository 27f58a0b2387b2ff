import escapeHtml from 'escape-html';
import QRCode from 'qrcode';

import type { ItemSummary } from '@tapsake/data/items/schemas';
import { formatTagCode } from '@tapsake/data/tags/tagCode';
import { buildTagUrl } from '@tapsake/data/tags/tagUrl';

import { BRAND_MARK_SVG } from '@app/components/brandMarkSvg';
import { lightColors } from '@app/theme/colors';
import { joinDetails } from '@app/utils/formatText';

import { type PaperSize, SHEET_LAYOUTS } from './sheetLayouts';

type LabelItem = Pick<ItemSummary, 'name' | 'assetNumber' | 'tagCode'>;

const { text, textSecondary, separator } = lightColors;

function buildStylesheet(paperSize: PaperSize): string {
  const { paperName, labelWidthMm, columnGapMm, topMarginMm } = SHEET_LAYOUTS[paperSize];
  return `
    @page { size: ${paperName}; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body { font: 8pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text}; }
    section { display: grid; grid-template-columns: repeat(2, ${labelWidthMm}mm); grid-auto-rows: 33.9mm;
              column-gap: ${columnGapMm}mm; justify-content: center; padding-top: ${topMarginMm}mm; }
    section + section { page-break-before: always; }
    article { display: flex; align-items: center; margin: 1.2mm; padding-right: 3mm;
              border: 0.2mm solid ${separator}; border-radius: 3mm; }
    article > svg { flex: none; width: 30mm; height: 30mm; margin: 0 0.6mm; }
    article > div { min-width: 0; overflow-wrap: anywhere; }
    h1 { display: flex; align-items: center; font-size: 12pt; white-space: nowrap; }
    .mark { flex: none; width: 7mm; height: 7mm; margin-right: 2mm; }
    .item { margin: 1.2mm 0; font-size: 10pt; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    .hint { color: ${textSecondary}; }
    .code { font: 700 12pt/1.2 Menlo, monospace; }`;
}

async function buildLabel(serverUrl: string, { name, assetNumber, tagCode }: LabelItem) {
  if (!tagCode) throw new Error(`item "${name}" has no tagCode`);
  // Level Q corrects errors in a quarter of the code, so a scratched label stays readable.
  const qrSvg = await QRCode.toString(buildTagUrl(serverUrl, tagCode), {
    type: 'svg',
    errorCorrectionLevel: 'Q',
    color: { light: '#0000' },
  });
  return `<article>${qrSvg}<div>
    <h1>${BRAND_MARK_SVG}Found me? Tap or scan</h1>
    <p class="item">${escapeHtml(joinDetails(assetNumber, name))}</p>
    <p class="hint">Or go to ${escapeHtml(serverUrl.replace(/^https?:\/\//, ''))} and enter</p>
    <p class="code">${formatTagCode(tagCode)}</p>
  </div></article>`;
}

export async function buildLabelSheetHtml(
  serverUrl: string,
  items: LabelItem[],
  paperSize: PaperSize,
) {
  const labels = await Promise.all(items.map((item) => buildLabel(serverUrl, item)));
  const { labelsPerPage } = SHEET_LAYOUTS[paperSize];
  const pages: string[] = [];
  for (let index = 0; index < labels.length; index += labelsPerPage) {
    pages.push(`<section>${labels.slice(index, index + labelsPerPage).join('')}</section>`);
  }
  return `<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>Tapsake labels</title><style>${buildStylesheet(paperSize)}</style></head>
      <body>${pages.join('')}</body>
    </html>`;
}
