import type { PoolClient } from 'pg';

import type { PaidPlan, PlanState } from '@tapsake/data/billing/planRules';
import type { Subscription } from '@tapsake/data/billing/schemas';

import {
  type Database,
  executeStatement,
  queryOneRow,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';
import type { PayPalSubscription } from '../../services/paypal/PayPalClient.ts';

export interface SubscriptionRow extends Subscription, PayPalSubscription {
  userId: string | null;
  paidPlan: PaidPlan | null;
  isStartDeferred: boolean;
  syncVersion: number;
}

const SELECT_SUBSCRIPTIONS = `
  SELECT id, user_id AS "userId", stage, plan, paid_plan AS "paidPlan", status,
         is_start_deferred AS "isStartDeferred", last_payment_at AS "lastPaymentAt",
         has_failed_payment AS "hasFailedPayment", sync_version AS "syncVersion"
  FROM subscriptions`;

export async function lockUser(transaction: PoolClient, userId: string): Promise<void> {
  await executeStatement(transaction, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);
}

export function getPlanState(database: Database, userId: string) {
  return queryOneRow<PlanState>(
    database,
    'SELECT plan, plan_status AS "planStatus", paid_until AS "paidUntil" FROM users WHERE id = $1',
    [userId],
  );
}

export async function updatePlanState(database: Database, userId: string, state: PlanState) {
  await executeStatement(
    database,
    'UPDATE users SET plan = $2, plan_status = $3, paid_until = $4 WHERE id = $1',
    [userId, state.plan, state.planStatus, state.paidUntil],
  );
}

export function findSubscription(database: Database, subscriptionId: string) {
  const sql = `${SELECT_SUBSCRIPTIONS} WHERE id = $1`;
  return queryOptionalRow<SubscriptionRow>(database, sql, [subscriptionId]);
}

export function findCurrentSubscription(database: Database, userId: string) {
  const sql = `${SELECT_SUBSCRIPTIONS} WHERE user_id = $1 AND stage = 'current'`;
  return queryOptionalRow<SubscriptionRow>(database, sql, [userId]);
}

/** The subscriptions that are neither cancelled nor expired. */
export function listOpenSubscriptions(database: Database, userId: string) {
  const sql = `${SELECT_SUBSCRIPTIONS} WHERE user_id = $1 AND is_open`;
  return queryRows<SubscriptionRow>(database, sql, [userId]);
}

/** The open subscriptions that await a change, or have not been fetched for a day. */
export function listStaleSubscriptions(database: Database, now: Date) {
  return queryRows<{ id: string }>(
    database,
    `SELECT subscriptions.id FROM subscriptions LEFT JOIN users ON users.id = user_id
     WHERE is_open
       AND (stage <> 'current' OR paid_until <= $1 OR synced_at <= $1 - interval '1 day')
     ORDER BY synced_at`,
    [now],
  );
}

export async function insertSubscription(
  database: Database,
  subscription: Pick<SubscriptionRow, 'id' | 'userId' | 'plan' | 'isStartDeferred'>,
) {
  await executeStatement(
    database,
    `INSERT INTO subscriptions (id, user_id, plan, is_start_deferred) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING`,
    [subscription.id, subscription.userId, subscription.plan, subscription.isStartDeferred],
  );
}

export async function updateSubscription(database: Database, subscription: SubscriptionRow) {
  const { id, stage, plan, paidPlan, status, lastPaymentAt, hasFailedPayment, syncVersion } =
    subscription;
  await executeStatement(
    database,
    `UPDATE subscriptions
     SET stage = $2, plan = $3, paid_plan = $4, status = $5, last_payment_at = $6,
         has_failed_payment = $7, sync_version = $8, synced_at = now()
     WHERE id = $1`,
    [id, stage, plan, paidPlan, status, lastPaymentAt, hasFailedPayment, syncVersion],
  );
}

export async function discardCurrentSubscription(database: Database, userId: string) {
  await executeStatement(
    database,
    `UPDATE subscriptions SET stage = 'discarded' WHERE user_id = $1 AND stage = 'current'`,
    [userId],
  );
}

export async function deleteUnusedSubscriptions(database: Database) {
  await executeStatement(
    database,
    `DELETE FROM subscriptions
     WHERE NOT is_open AND (stage = 'discarded' OR user_id IS NULL)
       AND synced_at < now() - interval '30 days'`,
  );
}

export async function generateSyncVersion(database: Database): Promise<number> {
  const sql = `SELECT nextval('subscription_sync_versions') AS version`;
  const { version } = await queryOneRow<{ version: number }>(database, sql);
  return version;
}
