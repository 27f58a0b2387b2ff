import type { TagIdentity } from '@tapsake/data/tags/schemas';
import { parseTagUrl } from '@tapsake/data/tags/tagUrl';
import { NtagError, type TagContent, type TagReading } from '@tapsake/ntag';

export const OVERWRITE_CONFIRMATION = {
  title: 'Erase this tag?',
  message: 'It holds something from another app. Linking it erases that for good.',
  confirmLabel: 'Erase and continue',
};

function findUrlTarget(serverUrl: string, content: TagContent) {
  return content.kind === 'url' ? parseTagUrl(serverUrl, content.url) : null;
}

export function findTagCode(serverUrl: string, content: TagContent): string | null {
  const target = findUrlTarget(serverUrl, content);
  return target?.kind === 'tag' ? target.code : null;
}

export function isForeignContent(serverUrl: string, content: TagContent): boolean {
  return content.kind !== 'empty' && findUrlTarget(serverUrl, content) === null;
}

export function requireWritableTag({ uid, chip, isWritable }: TagReading): TagIdentity {
  if (!isWritable) throw new NtagError('locked', `tag ${uid} is write-protected`);
  return { uid, chip };
}
