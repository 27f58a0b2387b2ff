export type { TagConnection } from './commands.ts';
export type { TagContent } from './ndef.ts';
export { NtagError, type NtagErrorCode } from './NtagError.ts';
export { readTag, type TagReading } from './readTag.ts';
export { writeTagUrl } from './writeTagUrl.ts';
