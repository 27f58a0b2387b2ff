import type { Pin } from '@tapsake/data/scans/pin';

import { getElement, setFormError } from './dom.ts';
import { reportVisit } from './reportVisit.ts';
import { setUpPinOption } from './setUpPinOption.ts';

const pinInput = getElement('pin', HTMLInputElement);
const sendButton = getElement('send', HTMLButtonElement);

reportVisit();

const pinOption = setUpPinOption(() => {
  const pin = pinOption.getPin();
  pinInput.value = pin ? JSON.stringify(pin) : '';
  sendButton.disabled = pinOption.isLocating();
});
// A rejected form comes back with its pin.
if (pinInput.value) pinOption.setPin(JSON.parse(pinInput.value) as Pin);

getElement('composer', HTMLFormElement).addEventListener('submit', (event) => {
  if (navigator.onLine) return;
  event.preventDefault();
  setFormError('You’re offline. Send this again when you’re connected.');
  window.scrollTo(0, 0);
});

// "Message owner" is a link with the button role, which promises activation by the space key.
const composerLink = document.getElementById('open-composer');
composerLink?.addEventListener('keyup', ({ key }) => {
  if (key === ' ') composerLink.click();
});
