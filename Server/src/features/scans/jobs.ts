import { z } from 'zod';

import { idSchema, timestampSchema } from '@tapsake/data/fields';

import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { sendDeferredLostAlert } from './lostAlerts.ts';

const deferredAlertSchema = z.object({ itemId: idSchema, previousSentAt: timestampSchema });

export const SCAN_JOBS: JobDefinition[] = [
  {
    name: 'sendDeferredLostAlert',
    run: (context, payload) => sendDeferredLostAlert(context, deferredAlertSchema.parse(payload)),
  },
];
