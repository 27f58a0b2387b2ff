import type { AppServices } from '@app/services/AppServices';

import { FakeFileService } from './FakeFileService.ts';
import { FakeHaptics } from './FakeHaptics.ts';
import { FakeKeyValueStorage } from './FakeKeyValueStorage.ts';
import { FakeLinkService } from './FakeLinkService.ts';
import { FakeLocationService } from './FakeLocationService.ts';
import { FakeNativeViews } from './FakeNativeViews.tsx';
import { FakeNetworkMonitor } from './FakeNetworkMonitor.ts';
import { FakeShareService } from './FakeShareService.ts';
import { FakeSystemNotifications } from './FakeSystemNotifications.ts';
import { SimulatedNfcReader } from './SimulatedNfcReader.ts';

/** In-memory device services. A test controls and inspects each through its public fields. */
export function createFakeServices(serverUrl: string) {
  return {
    serverUrl,
    files: new FakeFileService(),
    haptics: new FakeHaptics(),
    links: new FakeLinkService(),
    location: new FakeLocationService(),
    network: new FakeNetworkMonitor(),
    nfc: new SimulatedNfcReader(),
    notifications: new FakeSystemNotifications(),
    sharing: new FakeShareService(),
    storage: new FakeKeyValueStorage(),
    views: new FakeNativeViews(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
