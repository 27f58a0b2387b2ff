import { describePinState, type PinState } from '@tapsake/data/finder/wording';
import type { Pin } from '@tapsake/data/scans/pin';

import { renderWebIcon } from '../icons.ts';
import { getElement } from './dom.ts';

const LOCATION_TIMEOUT_MS = 15_000;
const ICONS_BY_TONE = { neutral: 'pin', success: 'check', warning: 'alert' } as const;

function requestPin(): Promise<PinState> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        const pin = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
        resolve({ status: 'granted', pin });
      },
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, timeout: LOCATION_TIMEOUT_MS },
    );
  });
}

function renderPinNotice(state: PinState | null): void {
  const notice = getElement('pin-notice', HTMLElement);
  notice.hidden = state === null;
  if (!state) return;
  const { tone, title, message } = describePinState(state);
  notice.className = `notice ${tone}`;
  getElement('pin-icon', HTMLElement).innerHTML = renderWebIcon(ICONS_BY_TONE[tone]);
  getElement('pin-title', HTMLElement).textContent = title;
  getElement('pin-message', HTMLElement).textContent = message;
}

/** Shows and runs "Share my location", which needs a script. */
export function setUpPinOption(onChange: () => void) {
  const pinSwitch = getElement('pin-switch', HTMLInputElement);
  let state: PinState | null = null;

  function setState(nextState: PinState | null): void {
    state = nextState;
    pinSwitch.checked = state?.status === 'locating' || state?.status === 'granted';
    renderPinNotice(state);
    onChange();
  }

  async function addPin(): Promise<void> {
    setState({ status: 'locating' });
    const result = await requestPin();
    if (pinSwitch.checked) setState(result);
  }

  pinSwitch.addEventListener('change', () => {
    if (pinSwitch.checked) void addPin();
    else setState(null);
  });
  getElement('pin-option', HTMLElement).hidden = false;

  return {
    isLocating: () => state?.status === 'locating',
    getPin: () => (state?.status === 'granted' ? state.pin : null),
    setPin: (pin: Pin | null) => setState(pin && { status: 'granted', pin }),
  };
}
