import { MAX_MANUAL_COUNT } from './schemas.ts';

export const EQUIPMENT_ERRORS = {
  MANUAL_LIMIT_REACHED: {
    status: 409,
    message: `An item can have ${MAX_MANUAL_COUNT} manuals. Remove one to add another.`,
  },
};
