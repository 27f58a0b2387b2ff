import { type ChipLayout, findChipLayout, FIRST_USER_PAGE, PAGE_BYTE_COUNT } from './chips.ts';
import { NtagError } from './NtagError.ts';

/** A tag in the reader's field. */
export interface TagConnection {
  /** Uppercase hexadecimal without separators. */
  uid: string;
  /** Sends one ISO 14443-3A command. Rejects alike on a NAK and on a removed tag. */
  transceive: (command: number[]) => Promise<number[]>;
  /** Selects the tag again after a failed command. Resolves to false if it has left the field. */
  reconnect: () => Promise<boolean>;
}

const GET_VERSION = 0x60;
const READ = 0x30;
const WRITE = 0xa2;
const ACK = 0x0a;
const READ_BYTE_COUNT = 16;

/** Resolves to null on failure. Some controllers return the one-byte NAK instead of rejecting. */
async function attemptCommand(connection: TagConnection, command: number[]) {
  const response = await connection.transceive(command).catch(() => null);
  const isNak = response?.length === 1 && response[0] !== ACK;
  return isNak ? null : response;
}

/** Resolves to null if the tag rejects `command`: it reconnects, and the command fails again. */
async function sendCommand(connection: TagConnection, command: number[]) {
  const response = await attemptCommand(connection, command);
  if (response) return response;

  if (!(await connection.reconnect())) {
    throw new NtagError('interrupted', `tag ${connection.uid} left the field`);
  }
  return attemptCommand(connection, command);
}

export async function identifyChip(connection: TagConnection): Promise<ChipLayout> {
  const version = await sendCommand(connection, [GET_VERSION]);
  const layout = version && findChipLayout(version);
  if (!layout) {
    throw new NtagError('unsupported', `GET_VERSION returned ${version?.join() ?? 'a NAK'}`);
  }
  return layout;
}

/** Reads the four pages that start at `pageIndex`. */
export async function readPages(connection: TagConnection, pageIndex: number): Promise<number[]> {
  const bytes = await sendCommand(connection, [READ, pageIndex]);
  if (!bytes) throw new NtagError('locked', `READ of pageIndex ${pageIndex} was rejected`);
  if (bytes.length !== READ_BYTE_COUNT) {
    throw new NtagError('interrupted', `READ returned ${bytes.length} of ${READ_BYTE_COUNT} bytes`);
  }
  return bytes;
}

/** Reads the 16 bytes of user memory that start at `byteOffset`, a multiple of the page size. */
export function readUserBytes(connection: TagConnection, byteOffset: number): Promise<number[]> {
  return readPages(connection, FIRST_USER_PAGE + byteOffset / PAGE_BYTE_COUNT);
}

/** Writes up to four `bytes` to one page, padded with zeros. */
export async function writePage(connection: TagConnection, pageIndex: number, bytes: number[]) {
  const page = Array.from({ length: PAGE_BYTE_COUNT }, (_, index) => bytes[index] ?? 0);
  if (!(await sendCommand(connection, [WRITE, pageIndex, ...page]))) {
    throw new NtagError('interrupted', `WRITE of pageIndex ${pageIndex} failed`);
  }
}
