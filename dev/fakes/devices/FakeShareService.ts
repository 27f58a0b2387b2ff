import type { LocalFile } from '@app/services/FileService';
import type { ShareService } from '@app/services/ShareService';

export class FakeShareService implements ShareService {
  readonly sharedFiles: LocalFile[] = [];
  readonly sharedTexts: string[] = [];

  shareFile = (file: LocalFile) => {
    this.sharedFiles.push(file);
    return Promise.resolve();
  };

  shareText = (text: string) => {
    this.sharedTexts.push(text);
    return Promise.resolve();
  };
}
