import { z } from 'zod';

import { idSchema } from '@tapsake/data/fields';

import type { JobDefinition } from '../../jobs/JobDefinition.ts';
import { deleteFileContent } from './fileContent.ts';
import { findFile } from './queries.ts';
import { deleteAbandonedUploads } from './temporaryUploads.ts';

const payloadSchema = z.object({ fileId: idSchema });

export const FILE_JOBS: JobDefinition[] = [
  {
    name: 'deleteFileContent',
    async run(context, payload) {
      const { fileId } = payloadSchema.parse(payload);
      // A COMMIT whose response was lost leaves a row, and then the content must stay.
      if (await findFile(context.pool, fileId)) return;
      await deleteFileContent(context, fileId);
    },
  },
  { name: 'deleteAbandonedUploads', schedule: '25 * * * *', run: deleteAbandonedUploads },
];
