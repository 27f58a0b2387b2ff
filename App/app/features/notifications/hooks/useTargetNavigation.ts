import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

import type { NotificationTarget } from '@tapsake/data/notifications/schemas';

function buildOpenAction(target: NotificationTarget) {
  switch (target.type) {
    case 'item':
      return StackActions.push('ItemDetail', { itemId: target.itemId });
    case 'thread':
      return StackActions.push('Thread', { threadId: target.threadId });
    case 'loan':
      return StackActions.push('LoanDetail', { loanId: target.loanId });
    case 'itemList':
      return StackActions.popTo('Tabs', { screen: 'ItemsTab' });
  }
}

export function useTargetNavigation() {
  const container = useContext(NavigationContainerRefContext);

  function isThreadOnScreen(target: NotificationTarget): boolean {
    const params = container?.getCurrentRoute()?.params ?? {};
    return target.type === 'thread' && 'threadId' in params && params.threadId === target.threadId;
  }

  function openTarget(target: NotificationTarget): void {
    if (!isThreadOnScreen(target)) container?.dispatch(buildOpenAction(target));
  }

  return { isThreadOnScreen, openTarget };
}
