// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Lend: { itemId: string };
    LoanDetail: { loanId: string };
    LendingTools: undefined;
  }
}

export const loanScreens = <></>;
