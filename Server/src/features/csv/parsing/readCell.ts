import { z } from 'zod';

import type { ImportField } from '@tapsake/data/csv/importFields';

import { unescapeCell } from '../cellEscaping.ts';
import { normalizeText } from '../itemValues.ts';

const PLACEHOLDER_PATTERN =
  /^(\p{Pd}+|\?+|#?n\/a|n\.a\.|na|nan|none|null|unknown|uncategori[sz]ed|tb[acd])$/iu;
/** What Homebox, MySQL and Excel write for a date that is not set. */
const ZERO_DATE_PATTERN = /^(000[01]-\d\d-\d\d|1\/0\/1900|00[./]01[./]1900)/;

const relationSchema = z.object({ name: z.string().default('') });

/** A Shelf backup holds the category and the location as JSON objects. Other text is kept. */
function readRelationName(text: string): string {
  if (!text.startsWith('{')) return text;
  try {
    return normalizeText(relationSchema.parse(JSON.parse(text)).name.toWellFormed());
  } catch {
    return text;
  }
}

function removePlaceholder(text: string): string {
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function readCell(cell = '', field?: ImportField): string {
  return normalizeText(unescapeCell(cell.trim()), field);
}

/** The value that `cell` gives to `field`. It is empty for a placeholder such as "N/A". */
export function readFieldValue(cell: string | undefined, field: ImportField): string {
  const text = readCell(cell, field);
  switch (field) {
    case 'name':
    case 'publicNote':
      return text;
    case 'category':
    case 'site':
      return removePlaceholder(readRelationName(text));
    case 'installDate':
    case 'warrantyEnd':
    case 'nextInspection':
      return ZERO_DATE_PATTERN.test(text) ? '' : removePlaceholder(text);
    default:
      return removePlaceholder(text);
  }
}
