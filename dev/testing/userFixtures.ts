import { randomUUID } from 'node:crypto';

import type { User } from '@tapsake/data/account/schemas';
import { queryOneRow } from '@tapsake/server/database/query';
import { hashPassword } from '@tapsake/server/features/auth/passwords';
import { createSession } from '@tapsake/server/features/auth/service';

import { SEED_PASSWORD } from '../seed/logins.ts';
import type { DevServer } from '../startDevServer.ts';
import { createHttpClient } from './createHttpClient.ts';

/** The seed creates its logins with `createUserFixture`. */
export const FIXTURE_PASSWORD = SEED_PASSWORD;
const passwordHash = hashPassword(FIXTURE_PASSWORD);

type UserOptions = Partial<Omit<User, 'id' | 'isPlanLapsed' | 'tagCount' | 'createdAt'>>;

/** Inserts a user, verified and on Free by default, with a session and an authorized client. */
export async function createUserFixture(server: DevServer, options: UserOptions = {}) {
  const { id } = await queryOneRow<{ id: string }>(
    server.pool,
    `INSERT INTO users (email, password_hash, display_name, time_zone, email_verified_at,
                        share_contact, is_staff, plan, plan_status, paid_until)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id`,
    [
      options.email ?? `${randomUUID()}@example.com`,
      await passwordHash,
      options.displayName ?? 'Maya Example',
      options.timeZone ?? 'UTC',
      options.isEmailVerified === false ? null : new Date(),
      options.shareContact ?? false,
      options.isStaff ?? false,
      options.plan ?? 'free',
      options.planStatus ?? 'active',
      options.paidUntil,
    ],
  );
  const session = await createSession(server.context, id);
  return {
    ...session.user,
    session,
    token: session.token,
    client: createHttpClient(server, session.token),
  };
}

export type UserFixture = Awaited<ReturnType<typeof createUserFixture>>;
