import type { Approval } from '@tapsake/data/billing/schemas';

import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { PayPalApprovalScreen } from './screens/PayPalApprovalScreen';
import { PlansScreen } from './screens/PlansScreen';
import { UpgradeScreen } from './screens/UpgradeScreen';
import type { UpgradeReason } from './upgradeReason';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Plans: undefined;
    /** Closes once the plan has changed. The screen below stays mounted, so its form is kept. */
    Upgrade: { reason: UpgradeReason };
    PayPalApproval: { approval: Approval; isAboveUpgrade: boolean };
  }
}

export const billingScreens = (
  <>
    <RootStack.Screen name="Plans" component={PlansScreen} />
    <RootStack.Screen name="Upgrade" component={UpgradeScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen
      name="PayPalApproval"
      component={PayPalApprovalScreen}
      options={{ ...MODAL_OPTIONS, gestureEnabled: false }}
    />
  </>
);
