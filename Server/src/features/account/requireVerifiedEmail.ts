import { RequestError } from '../../http/RequestError.ts';

/** Guards an action that trusts the user's email address, such as accepting a transfer. */
export function requireVerifiedEmail(user: { isEmailVerified: boolean }): void {
  if (!user.isEmailVerified) throw new RequestError('EMAIL_NOT_VERIFIED');
}
