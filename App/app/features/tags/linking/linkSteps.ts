import type { Item } from '@tapsake/data/items/schemas';
import type { ReserveTagRequest, Tag, TagIdentity } from '@tapsake/data/tags/schemas';
import { readTag, type TagReading, writeTagUrl } from '@tapsake/ntag';

import { hasErrorCode } from '@app/api/ApiError';
import type { ApiClient } from '@app/api/createApiClient';
import { SCAN_AGAIN_ACTION } from '@app/features/scans/sheet/describeScanError';
import { ScanError } from '@app/features/scans/sheet/ScanError';
import type { ScanMessage } from '@app/features/scans/sheet/ScanSheetState';
import { READY_PROMPT, type ScanTask } from '@app/features/scans/sheet/ScanTask';

import { reserveTag } from '../api';
import { isForeignContent, OVERWRITE_CONFIRMATION, requireWritableTag } from './tagContent';

export interface StepContext {
  task: ScanTask;
  api: ApiClient;
  serverUrl: string;
}

/** The item or organization that a tag is for. */
export type TagScope = Omit<ReserveTagRequest, keyof TagIdentity>;

const REPLACEMENT_PROMPT = {
  title: 'Scan the new tag',
  message: 'Hold your phone against the sticker that replaces the old one.',
};
const SECOND_TAP_PROMPT = {
  title: 'Tap the tag again',
  message: 'Hold your phone against the same tag to finish linking it.',
};

function reserveCode({ task, api }: StepContext, tag: TagIdentity, scope: TagScope) {
  task.showProgress('Checking this tag');
  return task.retryAfterUpgrade(() => reserveTag(api, { ...tag, ...scope }));
}

/** Runs every check that can reject a tag, and asks before foreign content is overwritten. */
export async function validateTag(
  context: StepContext,
  reading: TagReading,
  scope: TagScope,
): Promise<TagIdentity> {
  const { task, serverUrl } = context;
  const tag = requireWritableTag(reading);
  await reserveCode(context, tag, scope);
  if (isForeignContent(serverUrl, reading.content)) {
    const { confirmLabel, ...question } = OVERWRITE_CONFIRMATION;
    await task.showDialog({ status: 'warning', ...question, action: { label: confirmLabel } });
  }
  return tag;
}

/** The first tap. */
export async function identifyTag(context: StepContext, scope: TagScope): Promise<TagIdentity> {
  const isReplacement = Boolean(scope.itemId) && !scope.isFirstTag;
  const prompt = isReplacement ? REPLACEMENT_PROMPT : READY_PROMPT;
  const reading = await context.task.requestTap(prompt, readTag);
  return validateTag(context, reading, scope);
}

/** Waits for the tag `uid`, then writes `url` and reads it back. Any other tag is left unchanged. */
export function writeToTag(
  task: ScanTask,
  prompt: ScanMessage,
  uid: string,
  url: string,
): Promise<void> {
  return task.requestTap(prompt, async (connection) => {
    // readTag comes first, so that an unsupported chip is reported as such.
    if ((await readTag(connection)).uid !== uid) {
      throw new ScanError({
        status: 'warning',
        title: 'That’s a different tag',
        message: `Nothing was changed. ${prompt.message}`,
        action: SCAN_AGAIN_ACTION,
      });
    }
    task.showProgress('Writing to the tag', 'Keep your phone still.');
    await writeTagUrl(connection, url);
  });
}

/** The second tap. It reserves again, because the plan or `scope` may have changed since the first. */
export async function writeAndSaveTag(
  context: StepContext,
  tag: TagIdentity,
  scope: TagScope,
  saveTag: (tag: Tag) => Promise<Item>,
): Promise<Item> {
  const { task } = context;
  const { code, url } = await reserveCode(context, tag, scope);
  await writeToTag(task, SECOND_TAP_PROMPT, tag.uid, url);

  // saveTag is idempotent, so a request that may not have arrived is repeated without a tap.
  const isTransient = (error: unknown) => hasErrorCode(error, 'NETWORK_ERROR', 'INTERNAL_ERROR');
  return task.retryOnError(() => {
    task.showProgress('Saving');
    return task.retryAfterUpgrade(() => saveTag({ ...tag, code }));
  }, isTransient);
}
