import { z } from 'zod';

import { MAX_NAME_LENGTH } from './limits.ts';

/** PostgreSQL rejects NUL characters in text and unpaired surrogates in JSON. */
export function removeUnstorableCharacters(text: string): string {
  return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '');
}

/** Trimmed text of at most `maxLength` characters. Every free-text field starts from this. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl also accepts offsets such as +02:00, which are not IANA names.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

/** Intl accepts these names, but PostgreSQL rejects them or reads them as fixed offsets. */
const LEGACY_TIME_ZONE_PATTERN = /^([a-z]{3}|US\/Pacific-New|Canada\/East-Saskatchewan)$/i;

function resolveLegacyTimeZone(timeZone: string): string {
  if (!LEGACY_TIME_ZONE_PATTERN.test(timeZone) || !isTimeZone(timeZone)) return timeZone;
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

const INVALID_EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(1, 'Enter a name.');
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));
export const timeZoneSchema = z
  .string()
  .max(64)
  .overwrite(resolveLegacyTimeZone)
  .refine(isTimeZone, 'Choose a time zone.');

const hasSupportedYear = (date: string) => date >= '1900' && date < '3000';
const UNSUPPORTED_YEAR_MESSAGE = 'Choose a year from 1900 to 2999.';

/** A calendar date, `YYYY-MM-DD`. It has no time zone and is never converted to an instant. */
export const calendarDateSchema = z.iso.date().refine(hasSupportedYear, UNSUPPORTED_YEAR_MESSAGE);
export const timestampSchema = z.iso
  .datetime({ offset: true })
  // PostgreSQL rejects an offset of 16 hours or more, and a very long fraction of a second.
  .regex(/T[\d:]+(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/, 'Invalid ISO datetime')
  .refine(hasSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

export const pageQuerySchema = z.object({ cursor: z.string().max(4_000).optional() });
export const nextCursorSchema = z.string().nullable();

/** Replaces the name of a deleted account in other users' history. */
export const DELETED_USER_NAME = 'Deleted user';
