import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { v5 as deriveUuid } from 'uuid';

import type { Upload } from '../features/files/receiveUpload.ts';

// Back restores a form with its used `formId`, so only a submission of the same content is a repeat.

export function deriveTextSubmissionId(formId: string, text: string): string {
  return deriveUuid(text, formId);
}

export async function deriveFileSubmissionId(formId: string, upload: Upload): Promise<string> {
  const contentHash = createHash('sha256');
  await pipeline(createReadStream(upload.path), contentHash);
  return deriveUuid(contentHash.digest(), formId);
}
