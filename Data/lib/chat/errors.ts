export const CHAT_ERRORS = {
  THREAD_BLOCKED: {
    status: 403,
    message: 'This conversation is blocked. Your message wasn’t sent.',
  },
  THREAD_CLOSED: { status: 403, message: 'This conversation is closed. Your message wasn’t sent.' },
};
