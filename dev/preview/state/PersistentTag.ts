import type { TagConnection } from '@tapsake/ntag';

import { SimulatedTag, type SimulatedTagOptions } from '../../fakes/nfc/SimulatedTag.ts';
import { TAG_KEY_PREFIX } from './storageKeys.ts';

/** A tag whose memory survives a reload. Stored memory for `options.uid` overrides `options`. */
export class PersistentTag extends SimulatedTag {
  constructor(options: SimulatedTagOptions) {
    const storedJson =
      options.uid && localStorage.getItem(TAG_KEY_PREFIX + options.uid.toUpperCase());
    super(storedJson ? (JSON.parse(storedJson) as SimulatedTagOptions) : options);
  }

  override connect(): TagConnection {
    const connection = super.connect();
    this.saveMemory();
    return {
      ...connection,
      transceive: (command) => connection.transceive(command).finally(() => this.saveMemory()),
    };
  }

  private saveMemory(): void {
    localStorage.setItem(TAG_KEY_PREFIX + this.uid, JSON.stringify(this));
  }
}
