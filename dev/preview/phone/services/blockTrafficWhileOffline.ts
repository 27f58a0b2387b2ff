import type { NetworkMonitor } from '@app/services/NetworkMonitor';

import { SERVER_URL } from '../../serverUrl.ts';

// A request for an unregistered blob URL fails with a network error inside the browser.
const UNREACHABLE_URL = `blob:${location.origin}/offline`;

/** While `network` is offline, requests to the server fail and its sockets are closed. */
export function blockTrafficWhileOffline(network: NetworkMonitor): void {
  let isOnline = true;
  network.subscribe((nextIsOnline) => {
    isOnline = nextIsOnline;
  });

  function routeUrl(url: string | URL): string | URL {
    return !isOnline && url.toString().startsWith(SERVER_URL) ? UNREACHABLE_URL : url;
  }

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input: RequestInfo | URL, options?: RequestInit) =>
    browserFetch(input instanceof Request ? input : routeUrl(input), options);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL) {
      super.open(method, routeUrl(url));
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const unsubscribe = network.subscribe((nextIsOnline) => {
        if (!nextIsOnline) this.close();
      });
      this.addEventListener('close', unsubscribe);
    }
  };
}
