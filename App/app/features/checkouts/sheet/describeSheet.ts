import type { Item } from '@tapsake/data/items/schemas';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';
import type { GlyphName } from '@app/components/Glyph';
import { describeDueDate } from '@app/features/items/describeItem';
import type { HapticKind } from '@app/services/Haptics';
import type { TileColor, Tone } from '@app/theme/colors';
import { formatTimeOrDay } from '@app/utils/formatDates';

import type { HolderAction } from '../holderChanges';
import type { SheetResult } from './sheetActions';

export interface SheetDescription {
  title: string;
  /** Follows the item's name and site. */
  detail?: string;
  /** Absent while the result is not known. */
  badge?: { icon: GlyphName; color: TileColor };
  haptic?: HapticKind;
  notice?: { tone: Tone; title: string; message: string };
  button?: HolderAction | 'undo' | 'markFound';
}

const FAILURE_FEEDBACK = {
  badge: { icon: 'exclamation-thick', color: 'red' },
  haptic: 'error',
} as const;
const SUCCESS_FEEDBACK = {
  badge: { icon: 'check-bold', color: 'green' },
  haptic: 'success',
} as const;

function buildUnchangedNotice(message: string) {
  return { tone: 'info', title: 'Nothing changed', message } as const;
}

/** Null when the user can check the item out or return it. */
function describeUnavailableItem(
  { lostSince, loan, checkout }: Item,
  userId: string,
): SheetDescription | null {
  if (lostSince) {
    return {
      ...FAILURE_FEEDBACK,
      title: 'This item is lost',
      detail: `Since ${formatTimeOrDay(lostSince)}`,
      notice: buildUnchangedNotice('If you have it, mark it found first.'),
      button: 'markFound',
    };
  }
  if (loan) {
    return {
      title: `Lent to ${loan.borrowerName}`,
      detail: describeDueDate(loan),
      badge: { icon: 'hand-extended', color: 'orange' },
      haptic: 'warning',
      notice: buildUnchangedNotice('You can check it out once an Admin ends the loan.'),
    };
  }
  if (!checkout || checkout.holderUserId === userId) return null;
  return {
    title: `Held by ${checkout.holderName}`,
    detail: `Since ${formatTimeOrDay(checkout.checkedOutAt)}`,
    badge: { icon: 'account', color: 'indigo' },
    haptic: 'warning',
    notice: buildUnchangedNotice('You can check it out once it’s returned.'),
  };
}

function describeChange({ action, isUndo, isRepeat }: SheetResult): SheetDescription {
  const isCheckout = action === 'checkout';
  const description: SheetDescription = isUndo
    ? {
        ...SUCCESS_FEEDBACK,
        title: isCheckout ? 'Return undone' : 'Checkout undone',
        detail: isCheckout ? 'Held by you' : 'Available',
        button: isCheckout ? 'return' : 'checkout',
      }
    : {
        ...SUCCESS_FEEDBACK,
        title: isCheckout ? 'Checked out to you' : 'Returned',
        detail: 'Just now',
        button: 'undo',
      };
  if (!isRepeat) return description;
  return {
    ...description,
    haptic: 'selection',
    notice: buildUnchangedNotice('You scanned this tag a moment ago.'),
  };
}

function describeAvailableAction({ checkout }: Item): SheetDescription {
  return checkout
    ? {
        title: 'Held by you',
        detail: `Since ${formatTimeOrDay(checkout.checkedOutAt)}`,
        badge: { icon: 'account', color: 'indigo' },
        button: 'return',
      }
    : { title: 'Available', badge: { icon: 'tag', color: 'blue' }, button: 'checkout' };
}

/** The item's current state takes precedence over `result`, which can be outdated. */
export function describeSheet(
  item: Item,
  userId: string,
  result: SheetResult | null,
): SheetDescription {
  if (!result) return { title: 'One moment…' };
  if (hasErrorCode(result.error, 'NOT_FOUND')) {
    const notice = buildUnchangedNotice('It was deleted, or you no longer have access.');
    return { ...FAILURE_FEEDBACK, title: 'No longer available', notice };
  }
  const unavailableDescription = describeUnavailableItem(item, userId);
  if (unavailableDescription) return unavailableDescription;
  if (result.error) {
    return {
      ...describeAvailableAction(item),
      ...FAILURE_FEEDBACK,
      title: 'Couldn’t finish',
      notice: { ...buildUnchangedNotice(getErrorMessage(result.error)), tone: 'danger' },
    };
  }
  const isInEffect = result.action === (item.checkout ? 'checkout' : 'return');
  return isInEffect ? describeChange(result) : describeAvailableAction(item);
}
