// Written from the chips' documentation and independent of @tapsake/ntag, which it tests.

interface ChipModel {
  /** The GET_VERSION response in hexadecimal, or null if the chip lacks the command. */
  version: string | null;
  pageCount: number;
  /** The capability container and the factory data, from page 3, in hexadecimal. */
  factoryData: string;
}

export const CHIP_MODELS = {
  ntag213: { version: '0004040201000F03', pageCount: 45, factoryData: 'E11012000103A00C340300FE' },
  ntag215: { version: '0004040201001103', pageCount: 135, factoryData: 'E1103E000300FE' },
  ntag216: { version: '0004040201001303', pageCount: 231, factoryData: 'E1106D000300FE' },
  ultralight: { version: null, pageCount: 16, factoryData: 'E11006000300FE' },
  ultralightEv1: { version: '0004030101000B03', pageCount: 20, factoryData: 'E11006000300FE' },
  // MIFARE Classic rejects every command before sector authentication.
  mifareClassic: { version: null, pageCount: 0, factoryData: '' },
} satisfies Record<string, ChipModel>;

export type SimulatedChip = keyof typeof CHIP_MODELS;

export interface InitialContent {
  /** Stored as a URI record. */
  url?: string;
  /** Stored as a text record, which is foreign content to Tapsake. */
  text?: string;
  isReadOnly?: boolean;
}

export const STATIC_LOCK_OFFSET = 10;
const CAPABILITY_CONTAINER_OFFSET = 12;
const USER_MEMORY_OFFSET = 16;
/** The dynamic lock, CFG0, CFG1, PWD and PACK pages of a new NTAG21x. */
const FACTORY_TRAILER = '000000BD' + '040000FF' + '00050000' + 'FFFFFFFF' + '00000000';
const URI_PREFIXES = ['', 'http://www.', 'https://www.', 'http://', 'https://'];

export function parseHex(hex: string): number[] {
  return (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
}

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

function encodeRecordTlvs(type: 'U' | 'T', payload: number[]): number[] {
  return [
    0x03,
    payload.length + 4,
    0xd1,
    1,
    payload.length,
    ...encodeAscii(type),
    ...payload,
    0xfe,
  ];
}

function encodeUriPayload(url: string): number[] {
  const prefix = /^https?:\/\//.exec(url)?.[0] ?? '';
  return [URI_PREFIXES.indexOf(prefix), ...encodeAscii(url.slice(prefix.length))];
}

function getMessageOffset(memory: number[]): number {
  const hasLockControlTlv = memory[USER_MEMORY_OFFSET] === 0x01;
  return USER_MEMORY_OFFSET + (hasLockControlTlv ? 5 : 0);
}

export function buildTagMemory(chip: SimulatedChip, uid: string, content: InitialContent) {
  const { pageCount, factoryData } = CHIP_MODELS[chip];
  const memory = new Array<number>(pageCount * 4).fill(0);
  const setBytes = (offset: number, bytes: number[]) =>
    memory.splice(offset, bytes.length, ...bytes);

  setBytes(0, parseHex(uid).slice(0, 3));
  setBytes(4, parseHex(uid).slice(3));
  setBytes(CAPABILITY_CONTAINER_OFFSET, parseHex(factoryData));
  if (chip.startsWith('ntag')) setBytes((pageCount - 5) * 4, parseHex(FACTORY_TRAILER));
  if (content.url) {
    setBytes(getMessageOffset(memory), encodeRecordTlvs('U', encodeUriPayload(content.url)));
  }
  if (content.text) {
    setBytes(getMessageOffset(memory), encodeRecordTlvs('T', encodeAscii(`\x02en${content.text}`)));
  }
  if (content.isReadOnly) {
    setBytes(STATIC_LOCK_OFFSET, [0xff, 0xff]);
    setBytes(CAPABILITY_CONTAINER_OFFSET + 3, [0x0f]);
  }
  return memory.slice(0, pageCount * 4);
}

/** Returns the URL that a phone would open on reading `memory`, if any. */
export function findUrlInMemory(memory: number[]): string | null {
  const tlv = memory.slice(getMessageOffset(memory));
  const [tlvType, messageLength, header, , payloadLength = 0, recordType, prefixCode = 0] = tlv;
  const isUriRecord = tlvType === 0x03 && header === 0xd1 && recordType === 0x55;
  if (!isUriRecord || messageLength !== payloadLength + 4) return null;
  return (URI_PREFIXES[prefixCode] ?? '') + String.fromCharCode(...tlv.slice(7, 6 + payloadLength));
}
