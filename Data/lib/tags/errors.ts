export const TAG_ERRORS = {
  TAG_ALREADY_IN_USE: { status: 409, message: 'Tag already in use' },
};
