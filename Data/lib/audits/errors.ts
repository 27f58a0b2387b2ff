export const AUDIT_ERRORS = {
  AUDIT_NOT_FINISHED: { status: 409, message: 'Finish the audit before you export it.' },
  AUDIT_FINISHED: { status: 409, message: 'A finished audit can’t be discarded.' },
  AUDIT_CHANGED: {
    status: 409,
    message: 'More scans arrived while this PDF was being made. Open it again to include them.',
  },
};
