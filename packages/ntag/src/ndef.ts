/** `other` is any data whose first record is not a web URL, including malformed data. */
export type TagContent = { kind: 'empty' } | { kind: 'url'; url: string } | { kind: 'other' };

const NULL_TLV = 0x00;
const NDEF_TLV = 0x03;
const TERMINATOR_TLV = 0xfe;
const LONG_LENGTH_MARKER = 0xff;

const SHORT_RECORD_FLAG = 0x10;
const ID_LENGTH_FLAG = 0x08;
const TNF_MASK = 0x07;
const TNF_EMPTY = 0x00;
const TNF_WELL_KNOWN = 0x01;
/** Message begin, message end, short record, well-known type. */
const SINGLE_RECORD_HEADER = 0xd1;
const URI_RECORD_TYPE = 0x55;
/** Indexed by URI identifier code. Higher codes are not web URLs. */
const URI_PREFIXES = ['', 'http://www.', 'https://www.', 'http://', 'https://'];

/** The length limit keeps the record and its TLV in their one-byte length formats. */
const WRITABLE_URL_PATTERN = /^(https?:\/\/)([!-~]{1,249})$/;

export const EMPTY_MESSAGE_TLVS = [NDEF_TLV, 0, TERMINATOR_TLV];

/** Encodes `url` as an NDEF TLV with one URI record, followed by the terminator TLV. */
export function encodeUrlTlvs(url: string): number[] {
  const [, prefix, remainder] = WRITABLE_URL_PATTERN.exec(url) ?? [];
  if (!prefix || !remainder) {
    throw new RangeError(`url "${url}" is not http(s):// and 1 to 249 printable ASCII characters`);
  }
  const payload = [URI_PREFIXES.indexOf(prefix), ...Array.from(remainder, getCharacterCode)];
  const message = [SINGLE_RECORD_HEADER, 1, payload.length, URI_RECORD_TYPE, ...payload];
  return [NDEF_TLV, message.length, ...message, TERMINATOR_TLV];
}

/** Decodes the start of user memory. Returns null if `bytes` ends before the NDEF message does. */
export function decodeTlvs(bytes: number[]): TagContent | null {
  let offset = 0;
  while (offset < bytes.length) {
    const type = bytes[offset];
    if (type === TERMINATOR_TLV) return { kind: 'empty' };
    if (type === NULL_TLV) {
      offset += 1;
      continue;
    }

    const isLong = bytes[offset + 1] === LONG_LENGTH_MARKER;
    const valueStart = offset + (isLong ? 4 : 2);
    const lengthBytes = bytes.slice(valueStart - (isLong ? 2 : 1), valueStart);
    const valueEnd = valueStart + decodeBigEndian(lengthBytes);
    if (valueEnd > bytes.length) return null;
    if (type === NDEF_TLV) return decodeFirstRecord(bytes.slice(valueStart, valueEnd));
    offset = valueEnd;
  }
  return null;
}

/** Phones act on the first record of a message, so later records are ignored. */
function decodeFirstRecord(message: number[]): TagContent {
  const [header = TNF_EMPTY, typeLength = 0, ...fields] = message;
  if ((header & TNF_MASK) === TNF_EMPTY) return { kind: 'empty' };

  const takeBytes = (byteCount: number) => fields.splice(0, byteCount);
  const payloadLength = decodeBigEndian(takeBytes(header & SHORT_RECORD_FLAG ? 1 : 4));
  const idLength = decodeBigEndian(takeBytes(header & ID_LENGTH_FLAG ? 1 : 0));
  const [type] = takeBytes(typeLength + idLength);
  const payload = takeBytes(payloadLength);

  const isUriRecord =
    (header & TNF_MASK) === TNF_WELL_KNOWN && typeLength === 1 && type === URI_RECORD_TYPE;
  const isComplete = payload.length === payloadLength;
  return isUriRecord && isComplete ? decodeUriPayload(payload) : { kind: 'other' };
}

function decodeUriPayload([prefixCode = 0, ...bytes]: number[]): TagContent {
  const url = (URI_PREFIXES[prefixCode] ?? '') + bytes.map(decodeUrlByte).join('');
  return /^https?:\/\//i.test(url) ? { kind: 'url', url } : { kind: 'other' };
}

/** Percent-encodes each byte outside printable ASCII, which is how a URL carries UTF-8. */
function decodeUrlByte(byte: number): string {
  const isPrintable = byte > 0x20 && byte < 0x7f;
  return isPrintable
    ? String.fromCharCode(byte)
    : `%${byte.toString(16).toUpperCase().padStart(2, '0')}`;
}

function decodeBigEndian(bytes: number[]): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function getCharacterCode(character: string): number {
  return character.charCodeAt(0);
}
