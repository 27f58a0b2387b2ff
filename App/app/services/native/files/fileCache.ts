import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';

import type { LocalFile } from '../../FileService';
import { convertPathToUri } from './fileUri';

const CACHE_DIRECTORY_PATH = `${CachesDirectoryPath}/tapsake-files`;
// A file name is limited to 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_LENGTH = 63;
const RETAINED_SUFFIX_LENGTH = 16;
// react-native-pdf decodes a path twice on iOS, and crashes if it contains a percent sign.
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|%\r\n]/g;

/** Replaces reserved characters, and shortens a long name in the middle to retain its extension. */
function sanitizeFileName(fileName: string): string {
  const codePoints = Array.from(fileName.replace(RESERVED_CHARACTER_PATTERN, '-'));
  const excessLength = Math.max(0, codePoints.length - MAX_FILE_NAME_LENGTH);
  codePoints.splice(MAX_FILE_NAME_LENGTH - RETAINED_SUFFIX_LENGTH, excessLength);
  return codePoints.join('');
}

/** Returns an unused path that ends in `fileName`, which is the name that the share sheet shows. */
export async function createCachePath(fileName: string): Promise<string> {
  const directoryPath = `${CACHE_DIRECTORY_PATH}/${generateUuid()}`;
  await mkdir(directoryPath);
  return `${directoryPath}/${sanitizeFileName(fileName)}`;
}

/** Moves a library's temporary file to the directory that `deleteCachedFiles` clears. */
export async function moveFileToCache(
  sourcePath: string,
  { name, mimeType }: Pick<LocalFile, 'name' | 'mimeType'>,
): Promise<LocalFile> {
  const path = await createCachePath(name);
  await moveFile(sourcePath, path);
  const { size } = await stat(path);
  return { uri: convertPathToUri(path), name, mimeType, byteCount: size };
}

export async function deleteCachedFiles(): Promise<void> {
  if (await exists(CACHE_DIRECTORY_PATH)) await unlink(CACHE_DIRECTORY_PATH);
}
