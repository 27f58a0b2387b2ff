export const CSV_ERRORS = {
  IMPORT_IN_PROGRESS: {
    status: 409,
    message: 'Another import is still running. Try again when it has finished.',
  },
  INVALID_CSV_FILE: { status: 422, message: 'This file could not be read as CSV.' },
  NAME_COLUMN_REQUIRED: { status: 422, message: 'Choose the column that holds each item’s name.' },
  DATE_ORDER_REQUIRED: { status: 422, message: 'Choose whether the day or the month comes first.' },
};
