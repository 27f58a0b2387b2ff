// PLACEHOLDER
import '@app/navigation/RootStack';
import type { Pin } from '@tapsake/data/scans/pin';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    ScanHistory: { itemId: string };
    PinMap: { title: string; pins: Pin[] };
  }
}

export const scanScreens = <></>;

/** Screens that also open without an account. */
export const publicScanScreens = <></>;
