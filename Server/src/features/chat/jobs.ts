import { z } from 'zod';

import { threadSideSchema } from '@tapsake/data/chat/schemas';
import { idSchema } from '@tapsake/data/fields';

import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { emailUnreadMessages } from './emailUnreadMessages.ts';
import { deleteOwnerlessThreads } from './threadLifecycle.ts';

const senderSchema = z.object({ threadId: idSchema, senderSide: threadSideSchema });

export const CHAT_JOBS: JobDefinition[] = [
  {
    name: 'emailUnreadMessages',
    run: (context, payload) => emailUnreadMessages(context, senderSchema.parse(payload)),
  },
  {
    name: 'deleteOwnerlessThreads',
    schedule: '20 3 * * *',
    run: ({ pool, clock }) => deleteOwnerlessThreads(pool, clock.getCurrentTime()),
  },
];
