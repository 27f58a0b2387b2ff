export const ORG_ERRORS = {
  SITE_NOT_FOUND: { status: 404, message: 'That site no longer exists.' },
  SITE_NAME_ALREADY_USED: { status: 409, message: 'Another site already has this name.' },
  MEMBER_NOT_FOUND: { status: 404, message: 'That person is no longer in this organization.' },
  MEMBER_HOLDS_ITEMS: {
    status: 409,
    message: 'Some tools are still checked out. Choose what happens to them.',
  },
  ALREADY_MEMBER: { status: 409, message: 'This person is already in the organization.' },
  ALREADY_INVITED: { status: 409, message: 'This address has already been invited.' },
  INVITATION_NOT_FOUND: { status: 404, message: 'This invitation is no longer open.' },
  OWNER_MUST_HAND_OVER: {
    status: 409,
    message: 'Hand over or delete the organization that you own first.',
  },
  HANDOVER_LAPSES_PLAN: { status: 409, message: 'The new Owner has no Business plan.' },
  ITEM_NOT_PERSONAL: { status: 409, message: 'This item already belongs to an organization.' },
  ITEM_HAS_PENDING_TRANSFER: {
    status: 409,
    message: 'This item has a pending transfer. Cancel that first.',
  },
};
