import type { Transfer, TransferPage } from '@tapsake/data/transfers/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import { AnswerButtons } from '@app/components/AnswerButtons';
import { StatusCard } from '@app/components/StatusCard';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { useRefetchOnFocus } from '@app/features/orgs/hooks/useRefetchOnFocus';
import { joinDetails } from '@app/utils/formatText';

import { describeExpiry } from '../describeExpiry';
import { useAnswerMutation } from '../hooks/useAnswerMutation';

const TRANSFERS_PATH = '/api/transfers';

const getTransfers = (page: TransferPage) => page.transfers;

function IncomingTransferCard({ transfer }: { transfer: Transfer }) {
  const acceptMutation = useAnswerMutation(transfer, 'accept');
  const declineMutation = useAnswerMutation(transfer, 'decline');
  if (acceptMutation.isSuccess || declineMutation.isSuccess) return null;

  return (
    <StatusCard
      leading={<ItemThumbnail item={{ category: transfer.itemCategory, thumbnailUrl: null }} />}
      title={`Transfer request from ${transfer.fromUserName}`}
      detail={joinDetails(transfer.itemName, describeExpiry(transfer.expiresAt))}
    >
      <AnswerButtons acceptMutation={acceptMutation} declineMutation={declineMutation} />
    </StatusCard>
  );
}

/** The first page of pending requests to the user. Older ones appear as these are answered. */
export function IncomingTransferCards() {
  const { data: transfers = [] } = usePagedQuery({ path: TRANSFERS_PATH, getRows: getTransfers });
  useRefetchOnFocus(TRANSFERS_PATH);
  return transfers.map((transfer) => (
    <IncomingTransferCard key={transfer.id} transfer={transfer} />
  ));
}
