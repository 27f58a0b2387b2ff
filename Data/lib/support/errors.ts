export const SUPPORT_ERRORS = {
  SUPPORT_THREAD_CHANGED: {
    status: 409,
    message: 'This conversation has changed. Read it again first.',
  },
  REPORT_ALREADY_RESOLVED: { status: 409, message: 'This report has already been resolved.' },
  NO_REPORTED_ACCOUNT: {
    status: 409,
    message: 'There is no account to suspend. Close the conversation instead.',
  },
};
