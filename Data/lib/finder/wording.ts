import type { Pin } from '../scans/pin.ts';
import type { PublicItem } from './schemas.ts';

const MAX_LARGE_TITLE_LENGTH = 32;

/** A long name is set in smaller type, which keeps the owner's note on the first screen. */
export function hasLongName({ name }: PublicItem): boolean {
  return name.length > MAX_LARGE_TITLE_LENGTH;
}

export function describePublicStatus({ isLost }: PublicItem): string {
  return isLost ? 'The owner is looking for this.' : 'Found this? Let the owner know.';
}

/** The state of "Share my location" after it has been switched on. */
export type PinState =
  { status: 'locating' | 'denied' | 'unavailable' } | { status: 'granted'; pin: Pin };

interface PinNotice {
  tone: 'neutral' | 'success' | 'warning';
  title: string;
  message: string;
}

function formatDistance(meters: number): string {
  return meters < 1_000 ? `${Math.ceil(meters)} m` : `${Math.ceil(meters / 1_000)} km`;
}

/** "Within 12 m", or null when the device reported no accuracy. */
export function describePinAccuracy({ accuracyM }: Pin): string | null {
  return accuracyM ? `Within ${formatDistance(accuracyM)}` : null;
}

function describeAddedPin({ accuracyM }: Pin): string {
  return accuracyM ? `Accurate to about ${formatDistance(accuracyM)}` : 'Accuracy unknown';
}

export function describePinState(state: PinState): PinNotice {
  const message = 'Your message will be sent without a pin.';
  switch (state.status) {
    case 'locating':
      return { tone: 'neutral', title: 'Finding your location…', message: 'This takes a moment.' };
    case 'granted':
      return { tone: 'success', title: 'Location added', message: describeAddedPin(state.pin) };
    case 'denied':
      return { tone: 'warning', title: 'Location access is off', message };
    case 'unavailable':
      return { tone: 'warning', title: 'Couldn’t find your location', message };
  }
}
