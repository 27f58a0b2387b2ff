import type { TagConnection } from '@tapsake/ntag';

import {
  type NfcAvailability,
  type NfcReader,
  type NfcSession,
  NfcSessionError,
  type NfcSessionErrorCode,
} from '@app/services/NfcReader';

import type { SimulatedTag } from '../nfc/SimulatedTag.ts';
import { ListenerSet } from './ListenerSet.ts';

interface SessionState {
  prompt: string;
  endError?: NfcSessionError;
  tagRequest?: { resolve: (connection: TagConnection) => void; reject: (error: Error) => void };
}

export class SimulatedNfcReader implements NfcReader {
  availability: NfcAvailability = 'available';
  openedSessionCount = 0;
  openedSettingsCount = 0;
  private session: SessionState | null = null;
  private readonly listeners = new ListenerSet<void>();

  /** While false, a phone would open a tapped tag's URL instead of passing the tag to the app. */
  get hasOpenSession(): boolean {
    return this.session !== null;
  }

  get isWaitingForTag(): boolean {
    return this.session?.tagRequest !== undefined;
  }

  /** The text that the iOS system sheet would show. */
  get prompt(): string | null {
    return this.session?.prompt ?? null;
  }

  getAvailability = () => Promise.resolve(this.availability);

  openSettings = () => {
    this.openedSettingsCount += 1;
    return Promise.resolve();
  };

  openSession = async (prompt: string): Promise<NfcSession> => {
    while (this.session) await this.waitForChange();
    const session: SessionState = { prompt };
    this.session = session;
    this.openedSessionCount += 1;
    this.listeners.emit();

    return {
      waitForTag: () =>
        new Promise((resolve, reject) => {
          if (session.endError) throw session.endError;
          session.tagRequest = { resolve, reject };
          this.listeners.emit();
        }),
      setPrompt: (nextPrompt) => {
        session.prompt = nextPrompt;
        this.listeners.emit();
      },
      close: () => {
        if (this.session === session) this.endSession('cancelled');
        return Promise.resolve();
      },
    };
  };

  /** Calls `listener` after each change of state. Returns the unsubscribe function. */
  subscribe = this.listeners.subscribe;

  setAvailability(availability: NfcAvailability): void {
    this.availability = availability;
    this.listeners.emit();
  }

  /** Waits until the app asks for a tag, then presents `tag`. */
  async tapTag(tag: SimulatedTag): Promise<void> {
    while (!this.session?.tagRequest) await this.waitForChange();
    this.session.tagRequest.resolve(tag.connect());
    this.session.tagRequest = undefined;
  }

  /** Ends the open session as the system does: `timeout`, or `cancelled` from the iOS sheet. */
  endSession(code: NfcSessionErrorCode): void {
    if (!this.session) return;
    this.session.endError = new NfcSessionError(code);
    this.session.tagRequest?.reject(this.session.endError);
    this.session = null;
    this.listeners.emit();
  }

  private waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
