import type { Item } from '@tapsake/data/items/schemas';
import type { Tag, TagIdentity } from '@tapsake/data/tags/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useScanSheet } from '@app/features/scans/hooks/useScanSheet';
import { useServices } from '@app/services/ServicesContext';

import { identifyTag, type StepContext, type TagScope, writeAndSaveTag } from './linkSteps';
import { repairTag } from './repairSteps';

interface LinkOptions {
  /** The result of an earlier first tap. Without it, linking starts with that tap. */
  tag?: TagIdentity;
  scope: TagScope;
  saveTag: (tag: Tag) => Promise<Item>;
  successTitle: string;
}

/** Each function opens the scan sheet, and resolves to null unless its task completes. */
export function useTagTasks() {
  const api = useApi();
  const { serverUrl } = useServices();
  const { runScanTask } = useScanSheet();

  function runSteps<Result>(steps: (context: StepContext) => Promise<Result>) {
    return runScanTask((task) => steps({ task, api, serverUrl }));
  }

  function runLinkTask({ tag: initialTag, scope, saveTag, successTitle }: LinkOptions) {
    let tag = initialTag;
    return runSteps(async (context) => {
      tag ??= await identifyTag(context, scope);
      try {
        const item = await writeAndSaveTag(context, tag, scope, saveTag);
        context.task.showSuccess({ title: successTitle, message: `A tap now opens ${item.name}.` });
        return item;
      } catch (error) {
        // The retry must start from the first tap, with another tag.
        if (hasErrorCode(error, 'TAG_ALREADY_IN_USE')) tag = undefined;
        throw error;
      }
    });
  }

  return {
    runIdentifyTask: (scope: TagScope) => runSteps((context) => identifyTag(context, scope)),
    runLinkTask,
    runRepairTask: (item: Item) => runSteps((context) => repairTag(context, item)),
  };
}
