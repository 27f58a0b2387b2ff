import type { Item } from '@tapsake/data/items/schemas';
import { buildTagUrl } from '@tapsake/data/tags/tagUrl';

import { type StepContext, writeToTag } from './linkSteps';

/** Writes the item's URL to its own tag again. */
export async function repairTag({ task, api, serverUrl }: StepContext, item: Item): Promise<void> {
  if (!item.tagUid || !item.tagCode) throw new Error(`item ${item.id} has no tag to repair`);
  const prompt = {
    title: 'Ready to repair',
    message: `Hold your phone against the tag on ${item.name}.`,
  };
  await writeToTag(task, prompt, item.tagUid, buildTagUrl(serverUrl, item.tagCode));
  task.showProgress('Saving');
  await api.post(`/api/items/${item.id}/tag/repairs`);
  task.showSuccess({ title: 'Tag repaired', message: 'Finders can reach you through it again.' });
}

export async function offerRepair(context: StepContext, item: Item): Promise<void> {
  const isAccepted = await context.task.showDialog({
    status: 'warning',
    title: 'This tag needs a repair',
    message: `It belongs to ${item.name}, but finders can’t open its page.`,
    action: { label: 'Repair tag', startsScan: true },
    skipLabel: 'Not now',
  });
  if (isAccepted) await context.task.retryOnError(() => repairTag(context, item));
}
