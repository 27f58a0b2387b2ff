import type { Pin } from '@tapsake/data/scans/pin';

import { getElement, setFormError } from './dom.ts';
import { reportVisit } from './reportVisit.ts';
import { setUpPinOption } from './setUpPinOption.ts';

const RESEND_DELAY_MS = 15_000;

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

// A field's error describes the submitted value, so an edit removes it.
for (const field of document.querySelectorAll<HTMLInputElement>('[aria-invalid=true]')) {
  field.addEventListener('input', () => {
    field.removeAttribute('aria-invalid');
    document.querySelector(`#${field.name}-hint .error`)?.remove();
  });
}

function setIsSending(isSending: boolean): void {
  sendButton.disabled = isSending;
  sendButton.setAttribute('aria-busy', String(isSending));
}

getElement('composer', HTMLFormElement).addEventListener('submit', (event) => {
  if (navigator.onLine) {
    setIsSending(true);
    // No event reports a submission that the user stops, and the server stores a repeat once.
    setTimeout(() => setIsSending(false), RESEND_DELAY_MS);
    return;
  }
  event.preventDefault();
  setFormError('You’re offline. Send this again when you’re connected.');
  window.scrollTo(0, 0);
});
// Back can restore the page in the state that it was left in.
window.addEventListener('pagehide', () => setIsSending(false));

// "Message owner" is a link with the button role, which promises activation by the space key.
const composerLink = document.getElementById('open-composer');
composerLink?.addEventListener('keyup', ({ key }) => {
  if (key === ' ') composerLink.click();
});
