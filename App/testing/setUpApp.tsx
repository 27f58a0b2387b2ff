import { render } from '@testing-library/react-native';

import { type User, userSchema } from '@tapsake/data/account/schemas';
import { type Item, itemPageSchema, itemSchema } from '@tapsake/data/items/schemas';
import { type Org, orgPageSchema } from '@tapsake/data/orgs/schemas';
import {
  createFakeServices,
  type FakeServices,
} from '@tapsake/dev/fakes/devices/createFakeServices';
import { startStubApiServer, type StubApiServer } from '@tapsake/dev/fakes/startStubApiServer';

import { SESSION_STORAGE_KEY } from '@app/api/SessionProvider';
import { App } from '@app/App';
import * as responseTimeModule from '@app/features/offline/limitResponseTime';
import type { RouteParams } from '@app/navigation/RootStack';

import { buildUser } from './builders';
import { spyOnIosDialogs } from './interactions';

interface RenderOptions {
  /** Null starts signed out. */
  user?: User | null;
  /** Opens above the tabs, or above Sign in. */
  route?: { name: keyof RouteParams; params?: object };
}

export class AppHarness {
  api!: StubApiServer;
  services!: FakeServices;

  /** Sets the responses of the item list and of each item. */
  stubItems(...items: Item[]): void {
    this.api.setResponse('GET', '/api/items', {
      schema: itemPageSchema,
      body: { items, nextCursor: null },
    });
    for (const item of items)
      this.api.setResponse('GET', `/api/items/${item.id}`, { schema: itemSchema, body: item });
  }

  stubOrgs(...orgs: Org[]): void {
    this.api.setResponse('GET', '/api/orgs', {
      schema: orgPageSchema,
      body: { orgs, nextCursor: null },
    });
  }

  async render({ user = buildUser(), route }: RenderOptions = {}) {
    if (user) {
      this.api.setResponse('GET', '/api/account', { schema: userSchema, body: user });
      await this.services.storage.setItem(
        SESSION_STORAGE_KEY,
        JSON.stringify({ token: 'test-token', user }),
      );
    }
    const initialNavigationState = route && { routes: [{ name: user ? 'Tabs' : 'SignIn' }, route] };
    return render(<App services={this.services} initialNavigationState={initialNavigationState} />);
  }
}

/** Gives each test of the calling file a new stub server and new fake devices for the real App. */
export function setUpApp(): AppHarness {
  const app = new AppHarness();
  beforeEach(async () => {
    app.api = await startStubApiServer();
    app.services = createFakeServices(app.api.url);
    app.stubItems();
    app.stubOrgs();
    spyOnIosDialogs();
    // On a slow machine, the timeout could precede the response of the stub server.
    jest.spyOn(responseTimeModule, 'limitResponseTime').mockImplementation((response) => response);
  });
  afterEach(() => app.api.stop());
  return app;
}
