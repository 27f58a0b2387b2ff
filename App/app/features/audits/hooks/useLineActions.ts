import { isFlagged, isPresent } from '@tapsake/data/audits/lineRules';
import type { AuditLine } from '@tapsake/data/audits/schemas';

import { type MenuOption, useOptionMenu } from '@app/hooks/useOptionMenu';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import type { AuditReplica } from '../replica/AuditReplica';
import { useLineChangeMutation } from './useLineChangeMutation';

export function useLineActions(replica: AuditReplica) {
  const navigation = useAppNavigation();
  const showMenu = useOptionMenu();
  const { mutate: recordChange } = useLineChangeMutation(replica);

  function openItem({ itemId }: AuditLine) {
    if (itemId) navigation.push('ItemDetail', { itemId });
  }

  function openFlagForm(line: AuditLine) {
    navigation.navigate('AuditFlag', { audit: replica.getState().audit, line });
  }

  function buildPresenceOption(line: AuditLine): MenuOption {
    const lineId = line.id;
    if (!isPresent(line)) {
      return { label: 'Mark present', onPress: () => recordChange({ type: 'manual', lineId }) };
    }
    const markIds = line.marks.map(({ id }) => id);
    return {
      label: line.isExpected ? 'Undo, mark missing' : 'Undo scan',
      isDestructive: true,
      onPress: () => recordChange({ type: 'undo', lineId, markIds }),
    };
  }

  function showLineMenu(line: AuditLine) {
    showMenu(line.name, [
      buildPresenceOption(line),
      {
        label: isFlagged(line) ? 'Edit flag' : 'Flag with a note',
        onPress: () => openFlagForm(line),
      },
      ...(line.itemId ? [{ label: 'View item', onPress: () => openItem(line) }] : []),
    ]);
  }

  return { openItem, openFlagForm, showLineMenu };
}
