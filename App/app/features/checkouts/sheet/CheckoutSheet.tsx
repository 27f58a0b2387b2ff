import { useQueryClient } from '@tanstack/react-query';
import { type Ref, useImperativeHandle } from 'react';

import type { User } from '@tapsake/data/account/schemas';

import { getErrorMessage } from '@app/api/ApiError';
import { ModalSheet } from '@app/components/overlays/ModalSheet';
import { useToast } from '@app/hooks/useToast';

import type { CheckoutSheetHandle } from '../hooks/useCheckoutSheet';
import { CheckoutSheetContent } from './CheckoutSheetContent';
import { useSheetState } from './useSheetState';

export function CheckoutSheet({ ref, user }: { ref: Ref<CheckoutSheetHandle>; user: User }) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { isOpen, content, openSheet, changeHolder, reloadItem, closeSheet } = useSheetState(
    user,
    (item, error) =>
      showToast({
        tone: 'danger',
        title: `Nothing changed for ${item.name}`,
        message: getErrorMessage(error),
      }),
  );
  useImperativeHandle(ref, () => ({ openCheckoutSheet: (...args) => void openSheet(...args) }));

  function handleClose() {
    closeSheet();
    // Deferred, so that it does not compete with the checkout request on a slow connection.
    void queryClient.invalidateQueries();
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={handleClose}>
      {content && (
        <CheckoutSheetContent
          {...content}
          userId={user.id}
          onChangeHolder={(isUndo) => changeHolder(content.item, isUndo)}
          onMarkedFound={() => reloadItem(content.item)}
          onClose={handleClose}
        />
      )}
    </ModalSheet>
  );
}
