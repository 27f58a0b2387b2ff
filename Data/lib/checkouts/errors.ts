export const CHECKOUT_ERRORS = {};
