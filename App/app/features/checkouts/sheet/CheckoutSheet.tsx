import { useQueryClient } from '@tanstack/react-query';
import { type Ref, useEffect, useImperativeHandle } from 'react';

import type { User } from '@tapsake/data/account/schemas';

import { getErrorMessage } from '@app/api/ApiError';
import { ModalSheet } from '@app/components/overlays/ModalSheet';
import { useToast } from '@app/hooks/useToast';

import type { CheckoutSheetHandle } from '../hooks/useCheckoutSheet';
import { CheckoutSheetContent } from './CheckoutSheetContent';
import { useSheetState } from './useSheetState';

interface Props {
  ref: Ref<CheckoutSheetHandle>;
  user: User;
  onOpenChange: (isOpen: boolean) => void;
}

export function CheckoutSheet({ ref, user, onOpenChange }: Props) {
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

  useEffect(() => {
    if (!isOpen) return;
    onOpenChange(true);
    return () => onOpenChange(false);
  }, [isOpen, onOpenChange]);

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
