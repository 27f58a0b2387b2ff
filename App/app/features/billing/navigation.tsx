// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Plans: undefined;
    Upgrade: { reason: 'tagLimit' | 'planLapsed' | 'lendingTools' | 'organizations' };
  }
}

export const billingScreens = <></>;
