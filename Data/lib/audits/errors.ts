export const AUDIT_ERRORS = {};
