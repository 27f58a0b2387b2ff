export const ITEM_ERRORS = {
  ITEM_LOST: { status: 409, message: 'This item is marked lost. Mark it found first.' },
  ITEM_LENT: { status: 409, message: 'This item is lent out. It has to be returned first.' },
  ITEM_CHECKED_OUT: {
    status: 409,
    message: 'This item is checked out. It has to be returned first.',
  },
};
