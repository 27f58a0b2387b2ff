import { isUtf8 } from 'node:buffer';

import { decode } from 'iconv-lite';
import { detect } from 'jschardet';

import { RequestError } from '../../../http/RequestError.ts';

const UTF16_ENCODINGS = ['utf-16', 'utf-16-le', 'utf-16-be'];

/** Returns null for a binary file. */
function detectEncoding(bytes: Buffer): string | null {
  // jschardet samples only the first 200 kB, which may hold no byte outside ASCII.
  const byteEncoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  // UTF-16 text and workbooks always contain NUL bytes.
  if (!bytes.includes(0)) return byteEncoding;
  return detect(bytes, { detectEncodings: [...UTF16_ENCODINGS, byteEncoding] }).encoding;
}

/** Returns the text of a CSV file with `\n` line endings. */
export function decodeFile(bytes: Buffer): string {
  const encoding = detectEncoding(bytes);
  if (encoding === null) {
    throw new RequestError(
      'INVALID_CSV_FILE',
      'This is not a CSV file. If it is an Excel, Numbers or Sheets workbook, save it as CSV first.',
    );
  }
  return decode(bytes, encoding).replace(/\r\n?/g, '\n');
}
