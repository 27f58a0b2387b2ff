export const CSV_ERRORS = {};
