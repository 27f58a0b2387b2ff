const MEGABYTE = 1_000_000;

export const MAX_NAME_LENGTH = 120;
export const MAX_PUBLIC_NOTE_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_JSON_BODY_BYTES = MEGABYTE;
export const MAX_SOCKET_FRAME_BYTES = 64_000;
export const MAX_IMAGE_BYTES = 20 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 110_000_000;
export const MAX_PDF_BYTES = 50 * MEGABYTE;
export const MAX_CSV_BYTES = 50 * MEGABYTE;
export const MAX_CSV_ROWS = 100_000;
export const PAGE_SIZE = 50;

/** Formats a size as "84 kB" or "1.2 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / 1_000)} kB`;
  return `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
}
