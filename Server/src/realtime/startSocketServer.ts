import type http from 'node:http';

import type { ServerContext } from '../context.ts';

export function startSocketServer(_context: ServerContext, _httpServer: http.Server) {
  return Promise.resolve({ stop: () => Promise.resolve() });
}
