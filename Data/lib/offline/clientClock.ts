import { z } from 'zod';

import { timestampSchema } from '../fields.ts';

/** `sentAt` is the client's time of the request. The server corrects a wrong clock with it. */
export const clientClockSchema = z.object({ sentAt: timestampSchema.optional() });
