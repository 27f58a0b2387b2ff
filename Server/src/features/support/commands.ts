import { emailSchema } from '@tapsake/data/fields';

import type { CommandDefinition } from '../../CommandDefinition.ts';
import { ConfigError } from '../../config.ts';
import type { ServerContext } from '../../context.ts';
import { type Database, executeStatement } from '../../database/query.ts';
import { findUserByEmail } from '../account/queries.ts';

async function requireUserByEmail(database: Database, emailArgument: string) {
  const { data: email } = emailSchema.safeParse(emailArgument);
  if (!email) throw new ConfigError(`EMAIL must be an email address, received "${emailArgument}".`);

  const user = await findUserByEmail(database, email);
  if (!user) throw new ConfigError(`No account has the address ${email}.`);
  return user;
}

async function grantStaff({ pool }: ServerContext, emailArgument: string) {
  const { id, email, isEmailVerified } = await requireUserByEmail(pool, emailArgument);
  // Anyone can sign up with an address that they do not control.
  if (!isEmailVerified) {
    throw new ConfigError(`${email} is not verified. Verify it in the app's More tab first.`);
  }
  await executeStatement(pool, 'UPDATE users SET is_staff = true WHERE id = $1', [id]);
  return `${email} has staff access.`;
}

async function revokeStaff({ pool }: ServerContext, emailArgument: string) {
  const { id, email } = await requireUserByEmail(pool, emailArgument);
  await executeStatement(pool, 'UPDATE users SET is_staff = false WHERE id = $1', [id]);
  return `${email} has no staff access.`;
}

async function liftSuspension({ pool }: ServerContext, emailArgument: string) {
  const { id, email } = await requireUserByEmail(pool, emailArgument);
  await executeStatement(pool, 'UPDATE users SET suspended_at = NULL WHERE id = $1', [id]);
  return `${email} can sign in.`;
}

export const SUPPORT_COMMANDS: CommandDefinition[] = [
  { name: 'grant-staff', parameterNames: ['EMAIL'], run: grantStaff },
  { name: 'revoke-staff', parameterNames: ['EMAIL'], run: revokeStaff },
  { name: 'lift-suspension', parameterNames: ['EMAIL'], run: liftSuspension },
];
