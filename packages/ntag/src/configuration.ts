import type { ChipLayout } from './chips.ts';
import { readPages, type TagConnection, writePage } from './commands.ts';

const STATIC_LOCK_PAGE = 2;
/** The low bits of the first static lock byte protect no user page. */
const STATIC_USER_LOCK_MASK = 0xf0;
const WRITE_ACCESS_MASK = 0x0f;
const MIRROR_MASK = 0xc0;
const CONFIGURATION_LOCK_FLAG = 0x40;

/** Checks the lock bits, the capability container and the password protection. */
export async function checkIsWritable(connection: TagConnection, layout: ChipLayout) {
  const header = await readPages(connection, STATIC_LOCK_PAGE);
  const { 2: staticLock0 = 0, 3: staticLock1 = 0, 7: accessCondition = 0 } = header;

  const trailer = await readPages(connection, layout.dynamicLockPage);
  const { 0: dynamicLock0 = 0, 1: dynamicLock1 = 0 } = trailer;
  const { 4: mirror = 0, 7: firstProtectedPage = 0, 8: access = 0 } = trailer;

  const lockBits = [staticLock0 & STATIC_USER_LOCK_MASK, staticLock1, dynamicLock0, dynamicLock1];
  const hasLockBits = lockBits.some((bits) => bits !== 0);
  const isMarkedReadOnly = (accessCondition & WRITE_ACCESS_MASK) !== 0;
  const needsPassword = firstProtectedPage <= layout.dynamicLockPage + 1;
  const hasFixedMirror = (mirror & MIRROR_MASK) !== 0 && (access & CONFIGURATION_LOCK_FLAG) !== 0;
  return !(hasLockBits || isMarkedReadOnly || needsPassword || hasFixedMirror);
}

/** Turns off the UID and counter mirror, which replaces part of the URL in every read. */
export async function disableMirror(connection: TagConnection, layout: ChipLayout) {
  const configurationPage = layout.dynamicLockPage + 1;
  const [mirror = 0, ...otherBytes] = await readPages(connection, configurationPage);
  if (mirror & MIRROR_MASK) {
    await writePage(connection, configurationPage, [mirror & ~MIRROR_MASK, ...otherBytes]);
  }
}
