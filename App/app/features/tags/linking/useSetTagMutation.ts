import type { Item } from '@tapsake/data/items/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';

import { setItemTag } from '../api';
import { useTagTasks } from './useTagTasks';

/** Links the first tag of an existing item, or replaces its tag. */
export function useSetTagMutation({ id: itemId, tagCode }: Item) {
  const api = useApi();
  const { runLinkTask } = useTagTasks();
  return useApiMutation({
    mutationFn: () =>
      runLinkTask({
        scope: { itemId, isFirstTag: !tagCode },
        saveTag: (tag) => setItemTag(api, itemId, tag),
        successTitle: tagCode ? 'Tag replaced' : 'Tag linked',
      }),
  });
}
