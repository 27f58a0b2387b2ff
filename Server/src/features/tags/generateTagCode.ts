import { randomInt } from 'node:crypto';

import { TAG_CODE_ALPHABET, TAG_CODE_LENGTH } from '@tapsake/data/tags/tagCode';

export function generateTagCode(): string {
  return Array.from({ length: TAG_CODE_LENGTH }, () =>
    TAG_CODE_ALPHABET.charAt(randomInt(TAG_CODE_ALPHABET.length)),
  ).join('');
}
