import { useSession } from '@app/api/useSession';
import { ScreenBannerContext } from '@app/components/ScreenLayout';
import { accountScreens } from '@app/features/account/navigation';
import { activityScreens } from '@app/features/activity/navigation';
import { auditScreens } from '@app/features/audits/navigation';
import { authScreens } from '@app/features/auth/navigation';
import { billingScreens } from '@app/features/billing/navigation';
import { chatScreens, publicChatScreens } from '@app/features/chat/navigation';
import { checkoutScreens } from '@app/features/checkouts/navigation';
import { csvScreens } from '@app/features/csv/navigation';
import { equipmentScreens } from '@app/features/equipment/navigation';
import { fileScreens } from '@app/features/files/navigation';
import { finderScreens } from '@app/features/finder/navigation';
import { itemScreens } from '@app/features/items/navigation';
import { loanScreens } from '@app/features/loans/navigation';
import { notificationScreens } from '@app/features/notifications/navigation';
import { OfflineBanner } from '@app/features/offline/components/OfflineBanner';
import { offlineScreens } from '@app/features/offline/navigation';
import { orgScreens } from '@app/features/orgs/navigation';
import { publicScanScreens, scanScreens } from '@app/features/scans/navigation';
import { supportScreens } from '@app/features/support/navigation';
import { tagScreens } from '@app/features/tags/navigation';
import { transferScreens } from '@app/features/transfers/navigation';

import { MainTabs } from './MainTabs';
import { provideModalRoutes } from './modalRoutes';
import { RootStack } from './RootStack';
import { useStackScreenOptions } from './useStackScreenOptions';

export function RootNavigator() {
  const { session } = useSession();
  const screenOptions = useStackScreenOptions();
  return (
    <ScreenBannerContext value={<OfflineBanner />}>
      <RootStack.Navigator screenOptions={screenOptions} layout={provideModalRoutes}>
        {session ? (
          <>
            <RootStack.Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
            {accountScreens}
            {activityScreens}
            {auditScreens}
            {billingScreens}
            {chatScreens}
            {checkoutScreens}
            {csvScreens}
            {equipmentScreens}
            {itemScreens}
            {loanScreens}
            {notificationScreens}
            {offlineScreens}
            {orgScreens}
            {scanScreens}
            {supportScreens}
            {tagScreens}
            {transferScreens}
          </>
        ) : (
          authScreens
        )}
        {/* These open with or without an account. A new navigationKey closes them at sign-out. */}
        <RootStack.Group navigationKey={session?.user.id ?? 'anonymous'}>
          {fileScreens}
          {finderScreens}
          {publicChatScreens}
          {publicScanScreens}
        </RootStack.Group>
      </RootStack.Navigator>
    </ScreenBannerContext>
  );
}
