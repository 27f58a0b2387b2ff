import { z } from 'zod';

/** Crockford's base32 alphabet. */
export const TAG_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const TAG_CODE_LENGTH = 12;

/** Ignores case, spaces and dashes, and reads O as 0, and I and L as 1. */
function normalizeTagCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const tagCodeSchema = z
  .string()
  .overwrite(normalizeTagCode)
  .regex(
    new RegExp(`^[${TAG_CODE_ALPHABET}]{${TAG_CODE_LENGTH}}$`),
    `A tag code has ${TAG_CODE_LENGTH} letters and digits.`,
  );

/** Groups `code` for reading: `7K3M-9QXA-2B4D`. */
export function formatTagCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
