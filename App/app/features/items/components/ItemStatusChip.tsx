import type { ItemStatus } from '@tapsake/data/items/schemas';

import { StatusChip } from '@app/components/StatusChip';
import type { Tone } from '@app/theme/colors';

export const ITEM_STATUS_STYLES: Record<ItemStatus, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  lost: { label: 'Lost', tone: 'danger' },
  lent: { label: 'Lent', tone: 'warning' },
  checked_out: { label: 'Checked out', tone: 'info' },
};

export function ItemStatusChip({ status }: { status: ItemStatus }) {
  return <StatusChip {...ITEM_STATUS_STYLES[status]} />;
}
