import dayjs from 'dayjs';

import type { Checkout } from '@tapsake/data/checkouts/schemas';

import { ListRow } from '@app/components/ListRow';
import { UserAvatar } from '@app/components/UserAvatar';
import { ItemStatusChip } from '@app/features/items/components/ItemStatusChip';
import { formatDayAndTime, formatTimeOfDay } from '@app/utils/formatDates';
import { capitalizeFirstLetter, joinDetails } from '@app/utils/formatText';

function describePeriod({ checkedOutAt, returnedAt }: Checkout): string {
  const start = formatDayAndTime(checkedOutAt);
  if (!returnedAt) return `Since ${start}`;
  const formatEnd = dayjs(returnedAt).isSame(checkedOutAt, 'day')
    ? formatTimeOfDay
    : formatDayAndTime;
  return `${capitalizeFirstLetter(start)} to ${formatEnd(returnedAt)}`;
}

function describeMethods({ checkoutMethod, returnMethod }: Checkout): string | null {
  if (checkoutMethod === 'manual') return returnMethod === 'tag' ? 'Manual checkout' : 'Manual';
  return returnMethod === 'manual' ? 'Manual return' : null;
}

export function CheckoutRow({ checkout }: { checkout: Checkout }) {
  return (
    <ListRow
      title={checkout.holderName}
      detail={joinDetails(describePeriod(checkout), describeMethods(checkout))}
      leading={<UserAvatar name={checkout.holderName} size={30} />}
      trailing={checkout.returnedAt === null && <ItemStatusChip status="checked_out" />}
    />
  );
}
