import { html, type SafeHtml } from '../html.ts';
import { getElement } from './dom.ts';
import { FileRejectedError } from './uploadAttachment.ts';

/** `send` rejects with an Error whose message is written for the user. */
type SendOperation = (onProgress: (fraction: number) => void) => Promise<void>;

/** Shows `content` as an outgoing message, with progress or a retry button, until `send` resolves. */
export function sendWithRetry(content: SafeHtml, send: SendOperation): void {
  const row = document.createElement('li');
  row.className = 'message own';
  getElement('outbox', HTMLOListElement).append(row);

  function renderStatus(status: SafeHtml): void {
    row.innerHTML = html`${content}${status}`.markup;
  }

  function renderProgress(fraction: number): void {
    renderStatus(html`<progress value="${fraction}" aria-label="Sending"></progress>`);
  }

  function renderFailure(error: unknown): void {
    renderStatus(html`
      <p class="time error" role="alert">${error instanceof Error && error.message}</p>
      <p class="row">
        <button class="text-button" name="delete">Delete</button>
        <button class="text-button" name="retry" ${error instanceof FileRejectedError && 'hidden'}>
          Try again
        </button>
      </p>
    `);
    row.querySelector('[name=delete]')?.addEventListener('click', () => row.remove());
    row.querySelector('[name=retry]')?.addEventListener('click', startAttempt);
  }

  function startAttempt(): void {
    renderStatus(html`<p class="time">Sending…</p>`);
    send(renderProgress).then(() => row.remove(), renderFailure);
  }

  startAttempt();
  // In the reversed column, 0 is the end, where the position follows new content.
  getElement('history', HTMLElement).scrollTop = 0;
}
