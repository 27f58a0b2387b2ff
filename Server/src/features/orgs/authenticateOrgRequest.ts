import type { Request } from 'express';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';

/** The user who sent a request, and the organization in its path. */
export interface OrgCaller {
  userId: string;
  orgId: string;
}

/** Does not check the membership: the route or its service requires a permission. */
export async function authenticateOrgRequest(
  context: ServerContext,
  request: Request,
): Promise<OrgCaller> {
  const user = await authenticateUser(context, request);
  return { userId: user.id, orgId: parsePathId(request.params.orgId) };
}
