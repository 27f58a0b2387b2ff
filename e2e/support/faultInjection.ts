import { setImmediate } from 'node:timers/promises';

import * as fc from 'fast-check';

const FAULTS = [
  'none',
  'dropRequest',
  'dropResponse',
  'repeatRequest',
  'delayRequest',
  'delayResponse',
] as const;
type Fault = (typeof FAULTS)[number];

export const faultListArbitrary = fc.array(fc.constantFrom(...FAULTS), {
  maxLength: 30,
  size: 'max',
});

/** Applies one of `faults` to each request, and delivers requests unchanged after the last. */
export class FaultyNetwork {
  private readonly faults: Fault[];
  private readonly delayedDeliveries: (() => unknown)[] = [];
  private readonly runningRequests = new Set<Promise<unknown>>();

  constructor(faults: Fault[]) {
    this.faults = [...faults];
  }

  async sendRequest<Response>(callServer: () => Promise<Response>): Promise<Response> {
    const deliverRequest = () => {
      const request: Promise<Response> = callServer().finally(() =>
        this.runningRequests.delete(request),
      );
      this.runningRequests.add(request);
      return request;
    };

    switch (this.faults.shift() ?? 'none') {
      case 'dropRequest':
        throw new Error('FaultyNetwork dropped the request');
      case 'dropResponse':
        await deliverRequest();
        throw new Error('FaultyNetwork dropped the response');
      case 'repeatRequest':
        return (await Promise.all([deliverRequest(), deliverRequest()]))[0];
      case 'delayRequest':
        this.delayedDeliveries.push(deliverRequest);
        throw new Error('FaultyNetwork timed out the request');
      case 'delayResponse': {
        const response = await deliverRequest();
        return new Promise((resolve) => this.delayedDeliveries.push(() => resolve(response)));
      }
      case 'none':
        return deliverRequest();
    }
  }

  async deliverDelayedMessages(): Promise<void> {
    await Promise.all(this.delayedDeliveries.splice(0).map((deliverMessage) => deliverMessage()));
  }

  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.runningRequests);
      await setImmediate();
    } while (this.runningRequests.size > 0);
  }
}

/** A process's view of `disk`. Once `killSignal` aborts, none of its calls completes. */
export function createProcessStorage<Disk extends object>(
  disk: Disk,
  killSignal: AbortSignal,
): Disk {
  return new Proxy(disk, {
    get: (target, name) =>
      killSignal.aborted ? () => Promise.race([]) : target[name as keyof Disk],
  });
}
