export const TAG_ERRORS = {
  ITEM_ALREADY_TAGGED: { status: 409, message: 'Someone has just tagged this item.' },
  TAG_ALREADY_IN_USE: { status: 409, message: 'Tag already in use' },
  TAG_CODE_SUPERSEDED: {
    status: 409,
    message: 'This tag needs to be written again. Tap it once more.',
  },
};
