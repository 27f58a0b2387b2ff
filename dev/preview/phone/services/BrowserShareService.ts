import type { LocalFile } from '@app/services/FileService';
import type { ShareService } from '@app/services/ShareService';

import { ListenerSet } from '../../../fakes/devices/ListenerSet.ts';
import { cacheFile } from './browserFiles.ts';

/** Shared text is also wrapped in a file, so that every share can be saved and read back. */
export interface SharedContent extends LocalFile {
  text?: string;
}

export class BrowserShareService implements ShareService {
  readonly shares: SharedContent[] = [];
  readonly shareListeners = new ListenerSet<SharedContent>();

  shareFile = (content: SharedContent) => {
    this.shares.push(content);
    this.shareListeners.emit(content);
    return Promise.resolve();
  };

  shareText = (text: string) =>
    this.shareFile({ ...cacheFile(new Blob([text], { type: 'text/plain' }), 'Message.txt'), text });
}
