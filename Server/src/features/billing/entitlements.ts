import type { PoolClient } from 'pg';

import {
  type Entitlement,
  FREE_TAG_LIMIT,
  hasPlanLapsed,
  includesPlan,
  type PaidPlan,
  PLAN_NAMES,
} from '@tapsake/data/billing/planRules';

import { type Database, queryOneRow } from '../../database/query.ts';
import { RequestError } from '../../http/RequestError.ts';
import { getPlanState, lockUser } from './queries.ts';

export async function getEntitlement(
  database: Database,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const planState = await getPlanState(database, userId);
  return { plan: planState.plan, isPlanLapsed: hasPlanLapsed(planState, now) };
}

export async function requireUserPlan(
  database: Database,
  userId: string,
  requiredPlan: PaidPlan,
  now: Date,
): Promise<void> {
  if (!includesPlan(await getEntitlement(database, userId, now), requiredPlan)) {
    throw new RequestError('PLAN_REQUIRED', `This needs the ${PLAN_NAMES[requiredPlan]} plan.`);
  }
}

/** Guards new tags, invitations, audits, import and export. An organization uses its Owner's plan. */
export async function requireOrgPlan(database: Database, orgId: string, now: Date): Promise<void> {
  const { ownerId } = await queryOneRow<{ ownerId: string }>(
    database,
    'SELECT owner_id AS "ownerId" FROM orgs WHERE id = $1',
    [orgId],
  );
  if (!includesPlan(await getEntitlement(database, ownerId, now), 'business')) {
    throw new RequestError('ORG_PLAN_LAPSED');
  }
}

/** Throws unless the user may hold one more personal tag. */
export async function requirePersonalTagCapacity(
  transaction: PoolClient,
  userId: string,
  now: Date,
): Promise<void> {
  // Lock the user row so that concurrent requests cannot exceed FREE_TAG_LIMIT.
  await lockUser(transaction, userId);
  const { plan, isPlanLapsed } = await getEntitlement(transaction, userId, now);
  if (isPlanLapsed) throw new RequestError('PLAN_LAPSED');
  if (plan !== 'free') return;

  const { tagCount } = await queryOneRow<{ tagCount: number }>(
    transaction,
    `SELECT count(*) AS "tagCount" FROM items JOIN tags ON tags.item_id = items.id
     WHERE items.owner_user_id = $1`,
    [userId],
  );
  if (tagCount >= FREE_TAG_LIMIT) throw new RequestError('TAG_LIMIT_REACHED');
}
