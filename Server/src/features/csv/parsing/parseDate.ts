import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';

import type { DateOrder } from '@tapsake/data/csv/schemas';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

/** The calendar date that a cell denotes in each order, or null where that order gives none. */
export type DateCandidates = Record<DateOrder, string | null>;

const ISO_FORMAT = 'YYYY-MM-DD';
const MIN_YEAR = 1900;
const MAX_TEXT_LENGTH = 64;
const EXCEL_EPOCH = dayjs.utc('1899-12-30');
const TIME_PATTERN = /(T|,? (at )?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

/** Rewrites "Monday, 3rd MARCH 2025 9:30" as "03 Mar 2025", so that few formats are needed. */
function normalizeDateText(text: string): string {
  return text
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, '')
    .replace(/[a-z]+/, (month) => ` ${month.charAt(0).toUpperCase()}${month.slice(1, 3)} `)
    .replace(/[\s,./\p{Pd}]+/gu, ' ')
    .replace(/\b\d\b/g, '0$&')
    .trim();
}

function parseFormats(text: string, formats: string[]): string | null {
  const date = formats
    .filter((format) => format.length === text.length)
    .map((format) => dayjs.utc(text, format, true))
    .find((candidate) => candidate.isValid() && candidate.year() >= MIN_YEAR);
  return date?.format(ISO_FORMAT) ?? null;
}

function parseUnambiguousDate(text: string, timestampFormat: Intl.DateTimeFormat): string | null {
  // Excel saves an unformatted date as a day count, and Inventory as Unix time in milliseconds.
  if (/^\d{5}$/.test(text)) return EXCEL_EPOCH.add(Number(text), 'day').format(ISO_FORMAT);
  if (/^\d{12,13}$/.test(text)) return timestampFormat.format(Number(text));
  const normalizedText = normalizeDateText(text);
  return parseFormats(
    normalizedText,
    /[a-z]/.test(normalizedText)
      ? ['DD MMM YYYY', 'MMM DD YYYY', 'YYYY MMM DD', 'DD MMM YY', 'MMM DD YY']
      : ['YYYY MM DD', 'YYYYMMDD'],
  );
}

function parseDate(text: string, timestampFormat: Intl.DateTimeFormat): DateCandidates {
  if (text.length > MAX_TEXT_LENGTH) return { dayFirst: null, monthFirst: null };
  const date = parseUnambiguousDate(text, timestampFormat);
  return {
    dayFirst: date ?? parseFormats(normalizeDateText(text), ['DD MM YYYY', 'DD MM YY']),
    monthFirst: date ?? parseFormats(normalizeDateText(text), ['MM DD YYYY', 'MM DD YY']),
  };
}

export type DateParser = (text: string) => DateCandidates;

/** Returns a memoized parser. `timeZone` applies only to Unix timestamps. */
export function createDateParser(timeZone: string): DateParser {
  // The Swedish locale formats dates as YYYY-MM-DD.
  const timestampFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const cache = new Map<string, DateCandidates>();
  return (text) => {
    const candidates = cache.get(text) ?? parseDate(text, timestampFormat);
    cache.set(text, candidates);
    return candidates;
  };
}
