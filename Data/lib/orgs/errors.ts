export const ORG_ERRORS = {
  SITE_NOT_FOUND: { status: 404, message: 'That site no longer exists.' },
};
