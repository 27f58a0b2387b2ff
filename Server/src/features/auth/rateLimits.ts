import type { RateLimit } from '../../http/rateLimit.ts';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

// A classroom or a crew shares one client address, so the limits by client are high.

export const SIGN_UPS_BY_CLIENT: RateLimit = {
  name: 'signUpsByClient',
  maxCount: 300,
  windowSeconds: HOUR_SECONDS,
};

export const SIGN_IN_FAILURES_BY_CLIENT: RateLimit = {
  name: 'signInFailuresByClient',
  maxCount: 200,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

export const RESET_REQUESTS_BY_CLIENT: RateLimit = {
  name: 'resetRequestsByClient',
  maxCount: 200,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

export const SIGN_IN_FAILURES_BY_EMAIL: RateLimit = {
  name: 'signInFailuresByEmail',
  maxCount: 15,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

export const PASSWORD_CHECKS_BY_USER: RateLimit = {
  name: 'passwordChecksByUser',
  maxCount: 15,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

export const CODES_BY_EMAIL: RateLimit = {
  name: 'codesByEmail',
  maxCount: 5,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Bounds the guesses that repeated requests for a new code would allow. */
export const DAILY_CODES_BY_EMAIL: RateLimit = {
  name: 'dailyCodesByEmail',
  maxCount: 10,
  windowSeconds: DAY_SECONDS,
};

/** Bounds the emails that one account can have sent to addresses of its choice. */
export const EMAIL_CHANGE_CODES_BY_USER: RateLimit = {
  name: 'emailChangeCodesByUser',
  maxCount: 10,
  windowSeconds: DAY_SECONDS,
};
