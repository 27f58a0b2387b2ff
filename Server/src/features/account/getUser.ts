import type { User } from '@tapsake/data/account/schemas';
import { hasPlanLapsed } from '@tapsake/data/billing/planRules';

import type { ServerContext } from '../../context.ts';
import { queryOneRow } from '../../database/query.ts';

export async function getUser({ pool, clock }: ServerContext, userId: string): Promise<User> {
  const user = await queryOneRow<Omit<User, 'isPlanLapsed'>>(
    pool,
    `SELECT id, email, email_verified_at IS NOT NULL AS "isEmailVerified",
            display_name AS "displayName", time_zone AS "timeZone", share_contact AS "shareContact",
            is_staff AS "isStaff", plan, plan_status AS "planStatus", paid_until AS "paidUntil",
            created_at AS "createdAt",
            (SELECT count(*) FROM items JOIN tags ON tags.item_id = items.id
             WHERE items.owner_user_id = users.id) AS "tagCount"
     FROM users WHERE id = $1`,
    [userId],
  );
  return { ...user, isPlanLapsed: hasPlanLapsed(user, clock.getCurrentTime()) };
}
