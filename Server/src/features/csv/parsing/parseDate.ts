import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';

import type { DateOrder } from '@tapsake/data/csv/schemas';
import { calendarDateSchema } from '@tapsake/data/fields';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

/** The calendar date that a cell denotes in each order, or null where that order gives none. */
type DateCandidates = Record<DateOrder, string | null>;

const ISO_FORMAT = 'YYYY-MM-DD';
const UNAMBIGUOUS_FORMATS = [
  'YYYY MM DD',
  'YYYYMMDD',
  'YYYY MMM DD',
  'DD MMM YYYY',
  'DD MMM YY',
  'MMM DD YYYY',
  'MMM DD YY',
];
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

/** Gives "00 xxx 0000" for both "03 Mar 2025" and "DD MMM YYYY". */
function getShape(text: string): string {
  return text.replace(/MMM|[A-Z][a-z]{2}/, 'xxx').replace(/[\dYMD]/g, '0');
}

function parseFormats(text: string, formats: string[]): string | null {
  // dayjs would try every format in turn, which is several times slower.
  const shape = getShape(text);
  const format = formats.find((candidate) => getShape(candidate) === shape);
  if (!format) return null;
  const date = dayjs.utc(text, format, true);
  if (!date.isValid()) return null;
  return calendarDateSchema.safeParse(date.format(ISO_FORMAT)).data ?? null;
}

/** Reads Excel's day count, whose fraction is the time, and Unix time in seconds or milliseconds. */
function parseDateNumber(text: string, timestampFormat: Intl.DateTimeFormat): string | null {
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return EXCEL_EPOCH.add(parseInt(text, 10), 'day').format(ISO_FORMAT);
  if (/^\d{10}$/.test(text)) return timestampFormat.format(Number(text) * 1_000);
  return /^\d{12,13}$/.test(text) ? timestampFormat.format(Number(text)) : null;
}

function parseDate(text: string, timestampFormat: Intl.DateTimeFormat): DateCandidates {
  const normalizedText = normalizeDateText(text.slice(0, MAX_TEXT_LENGTH));
  const date =
    parseDateNumber(text, timestampFormat) ?? parseFormats(normalizedText, UNAMBIGUOUS_FORMATS);
  return {
    dayFirst: date ?? parseFormats(normalizedText, ['DD MM YYYY', 'DD MM YY']),
    monthFirst: date ?? parseFormats(normalizedText, ['MM DD YYYY', 'MM DD YY']),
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
