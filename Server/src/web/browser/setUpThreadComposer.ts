import { v4 as generateUuid } from 'uuid';

import type { SocketClient } from '@tapsake/chat-client';
import { getReadOnlyReason } from '@tapsake/data/chat/messageRules';
import type { Thread } from '@tapsake/data/chat/schemas';
import { formatByteCount, MAX_MESSAGE_LENGTH } from '@tapsake/data/limits';

import { html } from '../html.ts';
import { renderPinBubble, renderTextBubble, renderTileRow } from '../messageRows.ts';
import { getElement, setFormError } from './dom.ts';
import { sendWithRetry } from './sendWithRetry.ts';
import { setUpPinOption } from './setUpPinOption.ts';
import { uploadAttachment } from './uploadAttachment.ts';

/** Sends over the socket in place of the form. Returns the function that redraws the controls. */
export function setUpThreadComposer(client: SocketClient, getThread: () => Thread): () => void {
  const threadId = getThread().id;
  const messageInput = getElement('message', HTMLTextAreaElement);
  const fileInput = getElement('file', HTMLInputElement);
  const fileButton = getElement('pick-file', HTMLButtonElement);
  const attachMenu = getElement('attach-menu', HTMLDetailsElement);
  const pinOption = setUpPinOption(() => {
    attachMenu.open = false;
    renderControls();
  });

  function renderControls(): void {
    const isOffline = ['offline', 'unauthorized'].includes(client.getStatus());
    const isEmpty = !messageInput.value.trim() && !pinOption.getPin();
    getElement('offline', HTMLElement).hidden = !isOffline;
    getElement('read-only-reason', HTMLElement).textContent = getReadOnlyReason(getThread());
    getElement('composer-bar', HTMLElement).hidden = getThread().isClosed;
    getElement('send', HTMLButtonElement).disabled = isOffline || isEmpty || pinOption.isLocating();
    messageInput.placeholder = isOffline ? 'Reconnect to send' : 'Message';
    fileButton.disabled = isOffline;
  }

  function sendText(): void {
    const body = messageInput.value.trim();
    if (body.length > MAX_MESSAGE_LENGTH) {
      setFormError(`Use at most ${MAX_MESSAGE_LENGTH} characters.`);
      return;
    }
    const pin = pinOption.getPin();
    const draft = { id: generateUuid(), threadId, body, pin };
    const bubbles = html`${body && renderTextBubble(body)}${pin && renderPinBubble(pin)}`;
    sendWithRetry(bubbles, async () => {
      await client.sendMessage(draft);
    });
    setFormError(null);
    messageInput.value = '';
    messageInput.focus();
    pinOption.setPin(null);
  }

  function sendFile(): void {
    const file = fileInput.files?.[0];
    if (!file) return;
    const id = generateUuid();
    const tileRow = renderTileRow('document', file.name, formatByteCount(file.size));
    const bubble = html`<p class="bubble row">${tileRow}</p>`;
    sendWithRetry(bubble, (onProgress) => uploadAttachment({ id, threadId, file, onProgress }));
    fileInput.value = '';
    attachMenu.open = false;
  }

  getElement('composer', HTMLFormElement).addEventListener('submit', (event) => {
    event.preventDefault();
    sendText();
  });
  messageInput.addEventListener('input', renderControls);
  fileInput.addEventListener('change', sendFile);
  fileButton.addEventListener('click', () => fileInput.click());
  fileButton.hidden = false;
  getElement('file-form', HTMLFormElement).remove();
  return renderControls;
}
