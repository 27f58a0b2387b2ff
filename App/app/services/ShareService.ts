import type { LocalFile } from './FileService';

/** The system share sheet. Dismissing it is not an error. */
export interface ShareService {
  shareFile: (file: LocalFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
