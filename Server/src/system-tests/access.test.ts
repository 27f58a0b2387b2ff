import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { createApiRouter } from '../http/createApiRouter.ts';
import { createWebRouter } from '../web/createWebRouter.ts';
import { ALL_ROUTES } from './routeTables/allRoutes.ts';
import { PAGE_ROUTES } from './routeTables/pageRoutes.ts';
import { isReadRoute, listAcceptedCallers, prepareRequest } from './support/routeRequests.ts';
import { createScenario } from './support/scenario.ts';

const NON_MEMBER_NAMES = ['removedMember', 'otherOrgOwner'];

const server = await setUpTestServer();
const readOnlyScenario = await createScenario(server);

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return [{ method: route.stack[0].method.toUpperCase(), path: route.path }];
    return handle.stack ? listRoutes(handle) : [];
  });
}

/** Maps each table to a value that changes with every insert, update and delete. */
async function readTableVersions() {
  const { rows } = await server.pool.query(
    `SELECT json_object_agg(tablename, query_to_xml(
              format('SELECT sum(xmin::text::bigint) FROM %I', tablename), false, true, '')) AS versions
     FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('rate_limits', 'job_runners')`,
  );
  return rows[0].versions;
}

/** A job of an earlier request could change a table between two reads of the versions. */
async function discardPendingJobs() {
  await server.pool.query(
    'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
  await server.waitForJobs();
}

/** A support message emails every staff user, so those of earlier routes would multiply the jobs. */
function revokeStaffAccess() {
  return server.pool.query('UPDATE users SET is_staff = false WHERE is_staff');
}

async function assertRejectedWithoutChanges(scenario, route, callerNames) {
  const routeCase = ALL_ROUTES[route];
  const requests = await Array.fromAsync(callerNames, (callerName) =>
    prepareRequest(scenario, callerName, route, routeCase),
  );
  await discardPendingJobs();
  const expectedVersions = await readTableVersions();

  for (const [index, callerName] of callerNames.entries()) {
    const { status, data } = await requests[index].sendRequest();
    assert.equal(status, routeCase.access[callerName], `${callerName} received ${status} ${data}`);
  }

  assert.deepEqual(await readTableVersions(), expectedVersions);
}

async function assertAccepted(scenario, route, callerName) {
  const request = await prepareRequest(scenario, callerName, route, ALL_ROUTES[route]);

  const { status, data } = await request.sendRequest();

  assert.ok(status < 400, `${callerName} received ${status} ${data}`);
  if (NON_MEMBER_NAMES.includes(callerName)) {
    const { org, item } = scenario;
    assert.doesNotMatch(data, new RegExp(`${org.id}|${item.id}|${item.name}`));
  }
}

test('the route tables list every API route', () => {
  const routes = listRoutes(createApiRouter(server.context)).map(
    ({ method, path }) => `${method} /api${path}`,
  );

  assert.deepEqual(
    new Set(routes),
    new Set(Object.keys(ALL_ROUTES).filter((route) => route.includes(' /api/'))),
  );
});

test('the route tables list every page', () => {
  const pages = listRoutes(createWebRouter(server.context)).filter(
    ({ path }) => !path.startsWith('/assets/'),
  );

  // Express does not expose the path at which a nested router is mounted.
  const isListed = ({ method, path }) =>
    Object.keys(PAGE_ROUTES).some((route) => route.startsWith(method) && route.endsWith(path));

  assert.deepEqual(
    pages.filter((page) => !isListed(page)),
    [],
  );
});

for (const [route, routeCase] of Object.entries(ALL_ROUTES)) {
  const { access, setUp } = routeCase;
  const acceptedNames = listAcceptedCallers(routeCase);
  const rejectedNames = Object.keys(access).filter((callerName) => access[callerName] !== 'ok');
  // A route that is open to non-members changes only the caller's own records.
  const changesScenario = !isReadRoute(route) && access.removedMember !== 'ok';

  describe(route, () => {
    let scenario;
    before(async () => {
      scenario =
        isReadRoute(route) && !setUp ? readOnlyScenario : await createScenario(server, setUp);
    });
    after(revokeStaffAccess);

    if (rejectedNames.length > 0) {
      test(`rejects ${rejectedNames.join(', ')} without a change`, async () => {
        await assertRejectedWithoutChanges(scenario, route, rejectedNames);
      });
    }

    for (const [index, callerName] of acceptedNames.entries()) {
      test(`accepts ${callerName}`, async () => {
        if (changesScenario && index > 0) scenario = await createScenario(server, setUp);
        await assertAccepted(scenario, route, callerName);
      });
    }
  });
}
