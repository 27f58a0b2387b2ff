import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { requireCurrentPassword } from '../auth/passwordChange.ts';
import type { SessionUser } from '../auth/queries.ts';
import { revokeAllSessions } from '../auth/revokeSessions.ts';
import { cancelSubscriptionForAccountDeletion } from '../billing/cancelSubscription.ts';
import { leaveAllOrgs } from '../orgs/members/removeMember.ts';
import { deleteUserRow, isOrgOwner, lockOwnedItems } from './queries.ts';

export async function deleteAccount(
  context: ServerContext,
  user: SessionUser,
  password: string,
): Promise<void> {
  // The cancellation cannot be rolled back, so the other checks come before it.
  await requireCurrentPassword(context, user, password);
  if (await isOrgOwner(context.pool, user.id)) throw new RequestError('OWNER_MUST_HAND_OVER');
  await cancelSubscriptionForAccountDeletion(context, user.id);

  await runTransaction(context.pool, async (transaction) => {
    await leaveAllOrgs(transaction, user.id, context.clock.getCurrentTime());
    await lockOwnedItems(transaction, user.id);
    await revokeAllSessions(transaction, user.id);
    await deleteUserRow(transaction, user.id);
  });
}
