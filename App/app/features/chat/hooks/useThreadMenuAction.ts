import { useContext } from 'react';

import type { Thread } from '@tapsake/data/chat/schemas';

import type { HeaderAction } from '@app/components/header/HeaderProps';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { type MenuOption, useOptionMenu } from '@app/hooks/useOptionMenu';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { FinderTokenContext } from '../FinderTokenContext';
import { useBlockMutation } from './useBlockMutation';

/** The header button that offers Block or Unblock, and Report. */
export function useThreadMenuAction(thread: Thread): HeaderAction | undefined {
  const navigation = useAppNavigation();
  const finderToken = useContext(FinderTokenContext);
  const showMenu = useOptionMenu();
  const requestConfirmation = useConfirmation();
  const blockMutation = useBlockMutation(thread.id);
  if (thread.kind === 'support' || !thread.side) return undefined;

  async function confirmBlock() {
    const isConfirmed = await requestConfirmation({
      title: 'Block this conversation?',
      message: 'Neither of you can send messages here until you unblock it.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) blockMutation.mutate(true);
  }

  const blockOption: MenuOption = thread.blockedBy.includes(thread.side)
    ? { label: 'Unblock', onPress: () => blockMutation.mutate(false) }
    : { label: 'Block', isDestructive: true, onPress: () => void confirmBlock() };
  const reportOption: MenuOption = {
    label: 'Report',
    isDestructive: true,
    onPress: () => navigation.navigate('ThreadReport', { threadId: thread.id, finderToken }),
  };

  return {
    label: 'Conversation options',
    icon: 'dots-horizontal-circle-outline',
    isPending: blockMutation.isPending,
    onPress: () =>
      showMenu('Conversation', thread.isClosed ? [reportOption] : [blockOption, reportOption]),
  };
}
