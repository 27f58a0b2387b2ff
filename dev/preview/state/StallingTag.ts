import type { TagConnection } from '@tapsake/ntag';

import { SimulatedTag } from '../../fakes/nfc/SimulatedTag.ts';

const WRITE_COMMAND = 0xa2;

/** A tag that responds to every command except WRITE, which stays pending. */
export class StallingTag extends SimulatedTag {
  override connect(): TagConnection {
    const connection = super.connect();
    return {
      ...connection,
      transceive: (command) =>
        command[0] === WRITE_COMMAND
          ? new Promise(() => undefined)
          : connection.transceive(command),
    };
  }
}
