import { hashToken } from '../auth/tokens.ts';

/** A signed-in user, or a finder or borrower who holds a finder token. */
export type ChatCaller = { userId: string } | { finderToken: string };

export function getCallerUserId(caller: ChatCaller): string | null {
  return 'userId' in caller ? caller.userId : null;
}

/** The values of $1 and $2 in the SQL that depends on the caller. */
export function getCallerValues(
  caller: ChatCaller,
): [userId: string | null, tokenHash: Buffer | null] {
  return 'userId' in caller ? [caller.userId, null] : [null, hashToken(caller.finderToken)];
}

/** The user id, or the finder token's hash in hexadecimal. */
export function getCallerKey(caller: ChatCaller): string {
  return 'userId' in caller ? caller.userId : hashToken(caller.finderToken).toString('hex');
}
