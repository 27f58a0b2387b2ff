export const ACCOUNT_ERRORS = {
  INCORRECT_CODE: { status: 400, message: 'That code isn’t right. Check the latest email.' },
  EXPIRED_CODE: { status: 400, message: 'That code no longer works. Ask for a new one.' },
  INVALID_CREDENTIALS: { status: 401, message: 'That email and password don’t match.' },
  INCORRECT_PASSWORD: { status: 403, message: 'That isn’t your current password.' },
  EMAIL_NOT_VERIFIED: { status: 403, message: 'Verify your email address first.' },
  ACCOUNT_SUSPENDED: { status: 403, message: 'This account has been suspended.' },
  EMAIL_ALREADY_USED: { status: 409, message: 'An account with this email already exists.' },
  ACCOUNT_OWNS_ORG: {
    status: 409,
    message: 'Hand over or delete your organization before you delete your account.',
  },
};
