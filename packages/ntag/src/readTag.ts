import type { ChipLayout, NtagChip } from './chips.ts';
import { identifyChip, readUserBytes, type TagConnection } from './commands.ts';
import { checkIsWritable } from './configuration.ts';
import { decodeTlvs, type TagContent } from './ndef.ts';

export interface TagReading {
  uid: string;
  chip: NtagChip;
  content: TagContent;
  isWritable: boolean;
}

/** Identifies the chip and reads its content without changing it. Rejects with `NtagError`. */
export async function readTag(connection: TagConnection): Promise<TagReading> {
  const layout = await identifyChip(connection);
  const content = await readContent(connection, layout);
  const isWritable = await checkIsWritable(connection, layout);
  return { uid: connection.uid, chip: layout.chip, content, isWritable };
}

/** Reads only as far as the end of the NDEF message, to keep the tap short. */
async function readContent(connection: TagConnection, layout: ChipLayout): Promise<TagContent> {
  const bytes: number[] = [];
  while (bytes.length < layout.ndefByteCount) {
    bytes.push(...(await readUserBytes(connection, bytes.length)));
    const content = decodeTlvs(bytes);
    if (content) return content;
  }
  return bytes.every((byte) => byte === 0) ? { kind: 'empty' } : { kind: 'other' };
}
