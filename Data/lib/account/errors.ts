export const ACCOUNT_ERRORS = {
  INVALID_CREDENTIALS: { status: 401, message: 'That email and password don’t match.' },
  EMAIL_ALREADY_USED: { status: 409, message: 'An account with this email already exists.' },
};
