import Papa from 'papaparse';

import { normalizeHeader } from '@tapsake/data/csv/importFields';

import { RequestError } from '../../../http/RequestError.ts';
import { matchColumns } from './matchColumns.ts';
import { countFilledCells, isCodeFence } from './rowKinds.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 50;

export interface CsvHeader {
  delimiter: string;
  rowNumber: number;
  cells: string[];
  /** The first rows below the header. */
  sampleRows: string[][];
}

function countKnownHeaders(cells: string[]): number {
  return Object.keys(matchColumns(cells)).length;
}

function hasNameHeader(cells: string[]): boolean {
  return cells.some((cell) => normalizeHeader(cell) === 'name');
}

/** Prefers the row with the most known headers, then one with "Name", then one wider than a title. */
function findHeaderIndex(rows: string[][]): number {
  const maxWidth = Math.max(...rows.map(countFilledCells));
  const knownCounts = rows.map(countKnownHeaders);
  const maxKnownCount = Math.max(...knownCounts);
  // A single match in a wider table can be a value, such as the category "Tool".
  const minKnownCount = maxWidth > 1 ? 2 : 1;
  if (maxKnownCount >= minKnownCount) return knownCounts.indexOf(maxKnownCount);
  if (rows.some(hasNameHeader)) return rows.findIndex(hasNameHeader);
  return rows.findIndex((row) => countFilledCells(row) > maxWidth / 2 && !isCodeFence(row));
}

function findCandidate(sample: string, delimiter: string): CsvHeader {
  const rows = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT }).data;
  const headerIndex = findHeaderIndex(rows);
  return {
    delimiter,
    rowNumber: headerIndex + 1,
    cells: rows[headerIndex] ?? [],
    sampleRows: rows.slice(headerIndex + 1),
  };
}

function countAlignedRows({ cells, sampleRows }: CsvHeader): number {
  return sampleRows.filter((row) => row.length === cells.length).length;
}

function compareCandidates(first: CsvHeader, second: CsvHeader): number {
  return (
    countKnownHeaders(second.cells) - countKnownHeaders(first.cells) ||
    countFilledCells(second.cells) - countFilledCells(first.cells) ||
    countAlignedRows(second) - countAlignedRows(first)
  );
}

/**
 * Finds the header row together with the delimiter, because a title above the header defeats
 * Papa Parse's own delimiter detection.
 */
export function findHeader(text: string): CsvHeader {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [header] = DELIMITERS.map((delimiter) => findCandidate(sample, delimiter))
    .filter((candidate) => candidate.cells.length > 0)
    .sort(compareCandidates);
  if (!header) throw new RequestError('INVALID_CSV_FILE', 'This file is empty.');
  return header;
}
