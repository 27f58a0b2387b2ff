import { useQuery } from '@tanstack/react-query';

import type { Transfer, TransferPage } from '@tapsake/data/transfers/schemas';

import { useApi } from '@app/api/useApi';
import { useRefetchOnFocus } from '@app/api/useRefetchOnFocus';
import { AcceptDeclineButtons } from '@app/components/AcceptDeclineButtons';
import { IconTile } from '@app/components/IconTile';
import { StatusCard } from '@app/components/StatusCard';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { VerificationCard } from '@app/features/orgs/components/VerificationCard';
import { joinDetails } from '@app/utils/formatText';

import { describeExpiry } from '../describeExpiry';
import { useCloseTransferMutation } from '../hooks/useCloseTransferMutation';

const TRANSFERS_PATH = '/api/transfers';

function IncomingTransferCard({ transfer }: { transfer: Transfer }) {
  const acceptMutation = useCloseTransferMutation(transfer, 'accept');
  const declineMutation = useCloseTransferMutation(transfer, 'decline');
  if (acceptMutation.isSuccess || declineMutation.isSuccess) return null;

  return (
    <StatusCard
      leading={<ItemThumbnail item={{ category: transfer.itemCategory, thumbnailUrl: null }} />}
      title={`Transfer request from ${transfer.fromUserName}`}
      detail={joinDetails(transfer.itemName, describeExpiry(transfer.expiresAt))}
    >
      <AcceptDeclineButtons acceptMutation={acceptMutation} declineMutation={declineMutation} />
    </StatusCard>
  );
}

/** The first page of pending requests to the user. Older ones appear as these are closed. */
export function IncomingTransferCards() {
  const api = useApi();
  const { data: page } = useQuery({
    queryKey: [TRANSFERS_PATH],
    queryFn: () => api.get<TransferPage>(TRANSFERS_PATH),
  });
  useRefetchOnFocus(TRANSFERS_PATH);

  if (page?.hasHiddenTransfers) {
    return (
      <VerificationCard
        leading={<IconTile icon="swap-horizontal" color="indigo" size={44} />}
        title="You have a transfer request"
      />
    );
  }
  return page?.transfers.map((transfer) => (
    <IncomingTransferCard key={transfer.id} transfer={transfer} />
  ));
}
