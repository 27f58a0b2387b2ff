import type { Pin } from '@tapsake/data/scans/pin';

import { RootStack } from '@app/navigation/RootStack';

import { PinMapScreen } from './screens/PinMapScreen';
import { ScanHistoryScreen } from './screens/ScanHistoryScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    ScanHistory: { itemId: string };
    PinMap: { title: string; pins: Pin[] };
  }
}

export const scanScreens = <RootStack.Screen name="ScanHistory" component={ScanHistoryScreen} />;

/** Screens that also open without an account. */
export const publicScanScreens = <RootStack.Screen name="PinMap" component={PinMapScreen} />;
