import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { DueDateEditScreen } from './screens/DueDateEditScreen';
import { LendingHistoryScreen } from './screens/LendingHistoryScreen';
import { LendingToolsScreen } from './screens/LendingToolsScreen';
import { LendScreen } from './screens/LendScreen';
import { LoanDetailScreen } from './screens/LoanDetailScreen';
import { NewLoanTemplateScreen } from './screens/NewLoanTemplateScreen';
import { OverdueLoanListScreen } from './screens/OverdueLoanListScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Lend: { itemId: string };
    LoanDetail: { loanId: string };
    DueDateEdit: { loanId: string; dueAt: string };
    LendingHistory: { itemId: string };
    OverdueLoanList: undefined;
    LendingTools: undefined;
    NewLoanTemplate: { orgId: string | null };
  }
}

export const loanScreens = (
  <>
    <RootStack.Screen name="Lend" component={LendScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="LoanDetail" component={LoanDetailScreen} />
    <RootStack.Screen name="DueDateEdit" component={DueDateEditScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="LendingHistory" component={LendingHistoryScreen} />
    <RootStack.Screen name="OverdueLoanList" component={OverdueLoanListScreen} />
    <RootStack.Screen name="LendingTools" component={LendingToolsScreen} />
    <RootStack.Screen
      name="NewLoanTemplate"
      component={NewLoanTemplateScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
