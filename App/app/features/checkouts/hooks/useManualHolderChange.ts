import type { Item } from '@tapsake/data/items/schemas';

import { useApiMutation } from '@app/api/useApiMutation';
import { useCurrentUser } from '@app/api/useCurrentUser';
import { useOfflineStore } from '@app/features/offline/hooks/useOfflineStore';
import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';

import { buildHolderChange, holderChangeKind } from '../holderChanges';

/** `mutate(item)` returns a held item and checks out an available one, without a tag read. */
export function useManualHolderChange() {
  const user = useCurrentUser();
  const { queue } = useOfflineStore();
  const { haptics } = useServices();
  const showToast = useToast();

  return useApiMutation({
    async mutationFn(item: Item) {
      const change = buildHolderChange(item, user, { method: 'manual' });
      const outcome = await queue.submitOperation(holderChangeKind, change);
      if (outcome?.status === 'rejected') throw outcome.error;
      return change.action;
    },
    onSuccess(action) {
      haptics.triggerFeedback('success');
      showToast({
        tone: 'success',
        title: action === 'checkout' ? 'Checked out to you' : 'Returned',
      });
    },
  });
}
