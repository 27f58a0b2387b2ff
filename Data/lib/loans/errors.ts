export const LOAN_ERRORS = {};
