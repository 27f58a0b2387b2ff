import { AppButton } from '@app/components/AppButton';
import { ButtonRow } from '@app/components/ButtonRow';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { StatusCard } from '@app/components/StatusCard';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { describeDueDate } from '@app/features/items/describeItem';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { joinDetails } from '@app/utils/formatText';

import { describeCounterpart } from '../describeCounterpart';
import { useLoanListQuery } from '../hooks/useLoanListQuery';
import { ReturnButton } from './ReturnButton';

const MAX_CARD_COUNT = 2;

/** The longest overdue loans in which the user is the lender or the borrower. */
export function OverdueLoanCards() {
  const navigation = useAppNavigation();
  const { data: loans = [] } = useLoanListQuery('/api/overdue-loans');

  return (
    <>
      {loans.slice(0, MAX_CARD_COUNT).map((loan) => (
        <StatusCard
          key={loan.id}
          leading={<ItemThumbnail item={loan.item} />}
          title={describeDueDate(loan)}
          titleTone="danger"
          detail={joinDetails(loan.item.name, describeCounterpart(loan))}
        >
          <ButtonRow>
            <AppButton
              label="View loan"
              variant="tonal"
              isCompact
              onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
            />
            <ReturnButton loanId={loan.id} variant="tonal" isCompact />
          </ButtonRow>
        </StatusCard>
      ))}
      {loans.length > MAX_CARD_COUNT && (
        <ListSection>
          <ListRow
            title="All overdue loans"
            leading={<IconTile icon="clock-alert" color="red" />}
            onPress={() => navigation.navigate('OverdueLoanList')}
          />
        </ListSection>
      )}
    </>
  );
}
