import type { BillingSummary } from '@tapsake/data/billing/schemas';

import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';

import { describeSubscription } from '../describeSubscription';

export function SubscriptionCard({ summary }: { summary: BillingSummary }) {
  const description = describeSubscription(summary);
  if (!description) return null;

  const { icon, tone, title, detail } = description;
  return (
    <StatusCard leading={<ToneIcon icon={icon} tone={tone} />} title={title} detail={detail} />
  );
}
