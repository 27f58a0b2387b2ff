export const TRANSFER_ERRORS = {
  TRANSFER_TO_SELF: { status: 409, message: 'That’s your own address. Enter the new owner’s.' },
  TRANSFER_NOT_PENDING: { status: 409, message: 'This transfer request is no longer open.' },
  TRANSFER_EXPIRED: { status: 409, message: 'This transfer request has expired.' },
};
