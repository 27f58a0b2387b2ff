import path from 'node:path';

import { z } from 'zod';

export const fileVariantSchema = z.enum(['original', 'thumbnail']);
export type FileVariant = z.infer<typeof fileVariantSchema>;

/** The path under FILE_STORAGE_DIRECTORY. The id's first two digits keep directories small. */
export function getRelativeFilePath(fileId: string, variant: FileVariant): string {
  return path.join(fileId.slice(0, 2), `${fileId}.${variant}`);
}
