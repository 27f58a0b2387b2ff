import type { ImportField } from '@tapsake/data/csv/importFields';

export const TEXT_FIELDS = [
  'name',
  'category',
  'site',
  'serialNumber',
  'assetNumber',
  'publicNote',
] as const;
export const DATE_FIELDS = ['installDate', 'warrantyEnd', 'nextInspection'] as const;
export const VALUE_FIELDS = [...TEXT_FIELDS, ...DATE_FIELDS];

export type TextField = (typeof TEXT_FIELDS)[number];
export type ValueField = (typeof VALUE_FIELDS)[number];

/** What an import can set on an item. `site` is a site name; an empty cell has no key. */
export type ItemValues = Partial<Record<ValueField, string>>;

/** Undoes a spreadsheet's number format: "1,001" and "1001.00" are the asset number 1001. */
function removeNumberFormat(text: string): string {
  const digits = /^(\d{3,}|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/.exec(text.normalize('NFKC'))?.[1];
  return digits?.replaceAll(',', '') ?? text;
}

/** Removes invisible characters and redundant white space. Only `publicNote` keeps line breaks. */
export function normalizeText(text: string, field?: ImportField): string {
  const whiteSpacePattern = field === 'publicNote' ? /[^\S\n]+/g : /\s+/g;
  const normalizedText = text
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\t\n])[\p{Cc}\u00ad\u200b\u200e\u200f\ufeff]/gu, '')
    .replace(whiteSpacePattern, ' ')
    .trim()
    .normalize('NFC');
  const isNumberField = field === 'assetNumber' || field === 'serialNumber';
  return isNumberField ? removeNumberFormat(normalizedText) : normalizedText;
}

/** Site names, serial numbers and asset numbers are equal when their keys are. */
export function getComparisonKey(text: string, field?: ImportField): string {
  return normalizeText(text, field).toLowerCase();
}
