import { waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import type { Role } from '@tapsake/data/orgs/permissions';
import { type Member, memberPageSchema } from '@tapsake/data/orgs/schemas';
import type { StubApiServer } from '@tapsake/dev/fakes/startStubApiServer';

import type { RouteParams } from '@app/navigation/RootStack';

import { buildOrg } from './builders';
import type { AppHarness } from './setUpApp';

export const ORG = buildOrg();
export const ORG_PATH = `/api/orgs/${ORG.id}`;
export const MEMBER: Member = { id: generateUuid(), displayName: 'Ben', role: 'member' };

export function stubMembers({ api }: AppHarness, ...members: Member[]): void {
  api.setResponse('GET', '/api/orgs/:orgId/members', {
    schema: memberPageSchema,
    body: { members, nextCursor: null },
  });
}

/** Opens a screen of ORG as a user with `role`. The other options are route parameters. */
export async function openOrgScreen(
  app: AppHarness,
  name: keyof RouteParams,
  { role = 'owner', ...params }: { role?: Role } = {},
) {
  app.stubOrgs({ ...ORG, role });
  await app.render({ route: { name, params: { orgId: ORG.id, ...params } } });
}

/** Waits until the latest request to `path` has the fields of `expectedRequest`. */
export function waitForRequest(
  { api }: AppHarness,
  method: Parameters<StubApiServer['getRequests']>[0],
  path: string,
  expectedRequest = {},
) {
  return waitFor(() => expect(api.getRequests(method, path).at(-1)).toMatchObject(expectedRequest));
}
