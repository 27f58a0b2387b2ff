import type { RequestListener, Server } from 'node:http';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Adds CORS in front of the routes of `httpServer`. The browser preview needs it; a phone does not. */
export function allowLoopbackOrigins(httpServer: Server): void {
  const [handleRequest] = httpServer.listeners('request') as [RequestListener];

  httpServer.off('request', handleRequest).on('request', (request, response) => {
    const { origin = '' } = request.headers;
    response.setHeader('Vary', 'Origin');
    if (LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Access-Control-Allow-Headers', 'Authorization, *');
      response.setHeader('Access-Control-Allow-Methods', '*');
      response.setHeader('Access-Control-Expose-Headers', '*');
      response.setHeader('Access-Control-Max-Age', '7200');
    }
    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else handleRequest(request, response);
  });
}
