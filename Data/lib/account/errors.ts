export const ACCOUNT_ERRORS = {
  INVALID_CODE: {
    status: 400,
    message: 'That code is wrong or has expired. Check the latest email, or get a new code.',
  },
  INVALID_CREDENTIALS: { status: 401, message: 'That email and password don’t match.' },
  INCORRECT_PASSWORD: { status: 403, message: 'That isn’t your current password.' },
  EMAIL_NOT_VERIFIED: { status: 403, message: 'Verify your email address first.' },
  ACCOUNT_SUSPENDED: { status: 403, message: 'This account has been suspended.' },
  EMAIL_ALREADY_USED: { status: 409, message: 'An account with this email already exists.' },
};
