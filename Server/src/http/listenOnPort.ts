import { once } from 'node:events';
import type http from 'node:http';
import type { AddressInfo } from 'node:net';

import { ConfigError } from '../config.ts';

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(
  httpServer: http.Server,
  host: string,
  port: number,
): Promise<number> {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new ConfigError(`Cannot listen on HOST ${host}, PORT ${port}. ${String(error)}`);
  }
  return (httpServer.address() as AddressInfo).port;
}
