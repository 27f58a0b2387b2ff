export const LOAN_ERRORS = {
  BORROWER_UNAVAILABLE: {
    status: 409,
    message: 'You can’t lend to this account. Use the person’s name instead.',
  },
  LOAN_RETURNED: { status: 409, message: 'This item was already returned.' },
  LOAN_NOT_REOPENABLE: {
    status: 409,
    message: 'This loan can’t be reopened: the item has since been lent again or changed owner.',
  },
  LOAN_NOT_SHAREABLE: {
    status: 409,
    message: 'A link is only for an open loan to someone without an account.',
  },
};
