export const CHECKOUT_ERRORS = {
  ITEM_NOT_IN_ORG: { status: 409, message: 'Only an organization’s items can be checked out.' },
  ITEM_ALREADY_HELD: { status: 409, message: 'This item is already checked out.' },
  CHECKOUT_NOT_RECORDED: {
    status: 409,
    message: 'The checkout wasn’t accepted, so there was nothing to return.',
  },
  CHECKOUT_ENDED: { status: 409, message: 'This item was already returned or reassigned.' },
};
