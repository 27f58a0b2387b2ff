import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { Item } from '@tapsake/data/items/schemas';
import type { CreateItemRequest, Tag, TagIdentity } from '@tapsake/data/tags/schemas';

import { getErrorMessage } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import type { ItemFormValues } from '@app/features/items/form/useItemForm';
import { getItemQueryKey } from '@app/features/items/itemQueryData';
import { useToast } from '@app/hooks/useToast';
import type { LocalFile } from '@app/services/FileService';

import { useTagTasks } from './useTagTasks';

/** Writes the tag and creates its item. The result is null if the scan sheet closes before that. */
export function useCreateItemMutation(tag: TagIdentity | undefined, orgId: string | null) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { runLinkTask } = useTagTasks();
  const [id] = useState(() => generateUuid());
  const writtenTagRef = useRef<Tag | null>(null);

  /** The item exists by now, so a failed upload is offered again without failing the link. */
  async function uploadPhoto(file: LocalFile) {
    try {
      await api.uploadFile(`/api/items/${id}/photo`, { method: 'PUT', file });
      void queryClient.invalidateQueries();
    } catch (error) {
      showToast({
        tone: 'warning',
        title: 'The photo wasn’t saved',
        message: getErrorMessage(error),
        actionLabel: 'Try again',
        onPress: () => void uploadPhoto(file),
      });
    }
  }

  async function createItem({ photo, ...fields }: ItemFormValues, writtenTag: Tag) {
    writtenTagRef.current = writtenTag;
    const request: CreateItemRequest = { ...fields, id, orgId, tagCode: writtenTag.code };
    const item = await api.post<Item>('/api/items', request);
    queryClient.setQueryData(getItemQueryKey(item.id), item);
    if (photo && typeof photo !== 'string') await uploadPhoto(photo);
    return item;
  }

  /** If only its response was lost, the earlier request linked the tag, which is now "in use". */
  async function repeatEarlierRequest(values: ItemFormValues): Promise<Item | null> {
    const writtenTag = writtenTagRef.current;
    if (!writtenTag || (tag && tag.uid !== writtenTag.uid)) return null;
    // After a failure, linking starts over and reports any error in the scan sheet.
    return createItem(values, writtenTag).catch(() => null);
  }

  return useApiMutation({
    mutationFn: async (values: ItemFormValues) =>
      (await repeatEarlierRequest(values)) ??
      runLinkTask({
        tag,
        scope: { orgId },
        saveTag: (writtenTag) => createItem(values, writtenTag),
        successTitle: 'Tag linked',
      }),
  });
}
