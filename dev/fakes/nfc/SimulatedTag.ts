import type { TagConnection } from '@tapsake/ntag';

import {
  buildTagMemory,
  CHIP_MODELS,
  findUrlInMemory,
  type InitialContent,
  parseHex,
  type SimulatedChip,
  STATIC_LOCK_OFFSET,
} from './tagMemory.ts';

/** Plain JSON, so that it can cross into a browser page or into storage. */
export interface SimulatedTagOptions extends InitialContent {
  /** Hexadecimal. Defaults to a random NXP UID. */
  uid?: string;
  /** Defaults to `ntag213`. */
  chip?: SimulatedChip;
  /** Every byte of page memory, from `toJSON`. Overrides `url`, `text` and `isReadOnly`. */
  memory?: number[];
  /** The tag leaves the field, once, after this many page writes. */
  removeAfterWriteCount?: number;
}

const GET_VERSION = 0x60;
const READ = 0x30;
const WRITE = 0xa2;
const ACK = 0x0a;

function generateUid(): string {
  const digits = Array.from({ length: 12 }, () => Math.floor(Math.random() * 16).toString(16));
  return `04${digits.join('')}`;
}

/** An NFC Type 2 tag that executes commands on its page memory. */
export class SimulatedTag {
  readonly uid: string;
  readonly chip: SimulatedChip;
  readonly memory: number[];
  removeAfterWriteCount: number | undefined;

  constructor(options: SimulatedTagOptions = {}) {
    this.uid = (options.uid ?? generateUid()).toUpperCase();
    this.chip = options.chip ?? 'ntag213';
    this.memory = options.memory?.slice() ?? buildTagMemory(this.chip, this.uid, options);
    this.removeAfterWriteCount = options.removeAfterWriteCount;
  }

  /** The URL that a phone without the app would open. */
  getUrl(): string | null {
    return findUrlInMemory(this.memory);
  }

  toJSON() {
    const { uid, chip, removeAfterWriteCount } = this;
    return { uid, chip, memory: [...this.memory], removeAfterWriteCount };
  }

  /** Puts the tag in a reader's field. As on Android, every failure is the same error. */
  connect(): TagConnection {
    let state: 'active' | 'halted' | 'removed' = 'active';
    return {
      uid: this.uid,
      transceive: (command) => {
        if (state === 'active' && command[0] === WRITE && this.countDownToRemoval()) {
          state = 'removed';
        }
        if (state === 'active') {
          const response = this.executeCommand(command);
          if (response) return Promise.resolve(response);
          state = 'halted';
        }
        return Promise.reject(new Error('transceive fail'));
      },
      reconnect: () => {
        if (state === 'halted') state = 'active';
        return Promise.resolve(state === 'active');
      },
    };
  }

  /** Returns true if the tag is removed before this write. */
  private countDownToRemoval(): boolean {
    const remainingCount = this.removeAfterWriteCount;
    this.removeAfterWriteCount = remainingCount ? remainingCount - 1 : undefined;
    return remainingCount === 0;
  }

  /** Returns null for a NAK, which halts the tag until it is selected again. */
  private executeCommand([opcode, pageIndex = 0, ...data]: number[]): number[] | null {
    const { version, pageCount } = CHIP_MODELS[this.chip];
    if (opcode === GET_VERSION) return version ? parseHex(version) : null;
    if (pageIndex >= pageCount) return null;

    const offset = pageIndex * 4;
    // A read past the last page rolls over to page 0.
    if (opcode === READ) return [...this.memory, ...this.memory].slice(offset, offset + 16);
    if (opcode !== WRITE || data.length !== 4 || this.isPageLocked(pageIndex)) return null;
    this.memory.splice(offset, 4, ...data);
    return [ACK];
  }

  private isPageLocked(pageIndex: number): boolean {
    const [lowBits = 0, highBits = 0] = this.memory.slice(STATIC_LOCK_OFFSET);
    const staticLockBits = (highBits << 8) | lowBits;
    return pageIndex < 2 || (pageIndex < 16 && (staticLockBits & (1 << pageIndex)) !== 0);
  }
}
