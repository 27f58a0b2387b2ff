import { appendFile, read, writeFile } from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';

import type { UploadRequest } from '../../FileService';
import { convertUriToPath } from './fileUri';

const CHUNK_BYTE_COUNT = 1024 * 1024;

/**
 * Writes a multipart/form-data body to `bodyPath` and returns its Content-Type.
 *
 * The multipart encoder of react-native-fs cannot be used: on Android it writes one byte for each
 * character, so non-ASCII text in a file name or field is corrupted and fails the request.
 */
export async function writeMultipartBody(
  bodyPath: string,
  { file, fields = {} }: UploadRequest,
): Promise<string> {
  const boundary = generateUuid();
  const partPrefix = `--${boundary}\r\nContent-Disposition: form-data`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partPrefix}; name="${name}"\r\n\r\n${value}\r\n`,
  );
  const escapedFileName = file.name.replace(/["\\\r\n]/g, encodeURIComponent);
  const fileHeader =
    `${partPrefix}; name="file"; filename="${escapedFileName}"\r\n` +
    `Content-Type: ${file.mimeType}\r\n\r\n`;

  await writeFile(bodyPath, fieldParts.join('') + fileHeader, 'utf8');
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunk = await read(convertUriToPath(file.uri), CHUNK_BYTE_COUNT, offset, 'base64');
    await appendFile(bodyPath, chunk, 'base64');
  }
  await appendFile(bodyPath, `\r\n--${boundary}--\r\n`, 'utf8');

  return `multipart/form-data; boundary=${boundary}`;
}
