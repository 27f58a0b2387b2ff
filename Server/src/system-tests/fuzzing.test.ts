import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { crc32 } from 'node:zlib';

import * as fc from 'fast-check';

import { createFoundThreadFixture } from '@tapsake/dev/testing/chatFixtures';
import { openTestSocket } from '@tapsake/dev/testing/openTestSocket';

import { ALL_ROUTES } from './routeTables/allRoutes.ts';
import { applyMutation, mutationArbitrary } from './support/mutations.ts';
import { isReadRoute, listAcceptedCallers, prepareRequest } from './support/routeRequests.ts';
import { createScenario } from './support/scenario.ts';
import { setUpDeployment } from './support/setUpDeployment.ts';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 8);

const instance = await (await setUpDeployment()).startInstance();
const readOnlyScenario = await createScenario(instance);

for (const [route, routeCase] of Object.entries(ALL_ROUTES)) {
  const isRead = isReadRoute(route);
  // Every read is also sent a `cursor`.
  const hasInput =
    isRead || route.includes('/:') || routeCase.body || routeCase.query || routeCase.file;
  if (!hasInput) continue;

  async function prepareValidRequest() {
    const [callerName = 'anonymous'] = listAcceptedCallers(routeCase);
    const scenario =
      isRead && !routeCase.setUp
        ? readOnlyScenario
        : await createScenario(instance, routeCase.setUp);
    return prepareRequest(scenario, callerName, route, routeCase);
  }

  test(`${route} has no server error for a mutated request`, async () => {
    const mutations = await fc.sample(mutationArbitrary, {
      seed: crc32(route),
      numRuns: RUN_COUNT,
    });
    let request;
    for (const mutation of mutations) {
      request ??= await prepareValidRequest();
      const input = request.buildInput();
      if (isRead) input.query = { ...input.query, cursor: undefined };
      applyMutation(input, mutation);

      const { status } = await request.sendRequest(input);

      assert.ok(
        status < 500,
        `Received ${status} for ${inspect(input, { depth: 4, maxStringLength: 200 })}`,
      );
      // After an accepted change, later requests would be rejected before they reach the database.
      if (status < 400 && !isRead) request = undefined;
    }
  });
}

test('the socket has no internal error for a mutated event', async () => {
  const { finder, threadId } = await createFoundThreadFixture(instance);
  const { sendEvent, waitForEvent, listEvents } = await openTestSocket(instance, finder);

  for (const mutation of await fc.sample(mutationArbitrary, { seed: 1, numRuns: 150 })) {
    for (const event of [
      {
        type: 'message.send',
        id: randomUUID(),
        threadId,
        body: 'Hello',
        pin: { lat: 1, lng: 2, accuracyM: 3 },
      },
      { type: 'message.read', threadId, sequence: 1 },
      { type: 'thread.resume', threadId, afterSequence: 0 },
    ]) {
      applyMutation(event, mutation);
      sendEvent(event);
    }
  }
  sendEvent({ type: 'ping' });
  await waitForEvent('pong');

  assert.deepEqual(
    listEvents('error').filter(({ code }) => code === 'INTERNAL_ERROR'),
    [],
  );
});
