import { FIRST_USER_PAGE, PAGE_BYTE_COUNT, startsWithBytes } from './chips.ts';
import { identifyChip, readUserBytes, type TagConnection, writePage } from './commands.ts';
import { checkIsWritable, disableMirror } from './configuration.ts';
import { EMPTY_MESSAGE_TLVS, encodeUrlTlvs } from './ndef.ts';
import { NtagError } from './NtagError.ts';

/**
 * Replaces the tag's content with `url` and reads it back. A tag that is removed meanwhile holds
 * its old content, an empty message or the whole `url`. Never sets lock bits or a password.
 * Rejects with `NtagError`, or with `RangeError` if `url` cannot be stored.
 */
export async function writeTagUrl(connection: TagConnection, url: string): Promise<void> {
  const layout = await identifyChip(connection);
  const bytes = [...layout.lockControlTlv, ...encodeUrlTlvs(url)];
  if (bytes.length > layout.ndefByteCount) {
    throw new RangeError(
      `url needs ${bytes.length} bytes, but ${layout.chip} holds ${layout.ndefByteCount}`,
    );
  }
  if (!(await checkIsWritable(connection, layout))) {
    throw new NtagError('locked', `tag ${connection.uid} is write-protected`);
  }

  await writePage(connection, FIRST_USER_PAGE, EMPTY_MESSAGE_TLVS);
  await disableMirror(connection, layout);
  // Pages are written in descending order, so that the first page commits the message.
  const pageCount = Math.ceil(bytes.length / PAGE_BYTE_COUNT);
  for (let pageOffset = pageCount - 1; pageOffset >= 0; pageOffset -= 1) {
    const pageBytes = bytes.slice(pageOffset * PAGE_BYTE_COUNT, (pageOffset + 1) * PAGE_BYTE_COUNT);
    await writePage(connection, FIRST_USER_PAGE + pageOffset, pageBytes);
  }

  await verifyUserBytes(connection, bytes);
}

async function verifyUserBytes(connection: TagConnection, expectedBytes: number[]) {
  const actualBytes: number[] = [];
  while (actualBytes.length < expectedBytes.length) {
    actualBytes.push(...(await readUserBytes(connection, actualBytes.length)));
  }
  if (!startsWithBytes(actualBytes, expectedBytes)) {
    throw new NtagError('interrupted', `read-back of tag ${connection.uid} differs from the write`);
  }
}
