import type { Loan } from '@tapsake/data/loans/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useShareLinkMutation } from '../hooks/useShareLinkMutation';

const LINK_EXPLANATION =
  'With the link, they see the due date, message you and mark it returned in a browser. They need no account.';

export function LoanContactSection({ loan }: { loan: Loan }) {
  const { threadId, canShareLink } = loan;
  const navigation = useAppNavigation();
  const shareMutation = useShareLinkMutation();
  if (!threadId) return null;

  return (
    <ListSection leadingWidth={30} footer={canShareLink ? LINK_EXPLANATION : undefined}>
      <ListRow
        title={`Message ${loan.side === 'borrower' ? loan.lenderName : loan.borrowerName}`}
        leading={<IconTile icon="message-text" color="green" />}
        onPress={() => navigation.navigate('Thread', { threadId })}
      />
      {canShareLink && (
        <ListRow
          title="Share loan link"
          leading={<IconTile icon="link-variant" color="blue" />}
          isPending={shareMutation.isPending}
          onPress={() => shareMutation.mutate(loan.id)}
        />
      )}
    </ListSection>
  );
}
