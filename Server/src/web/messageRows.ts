import type { ThreadState } from '@tapsake/chat-client';
import { isMessageRead } from '@tapsake/data/chat/messageRules';
import type { Attachment, Message, Thread } from '@tapsake/data/chat/schemas';
import { describePinAccuracy } from '@tapsake/data/finder/wording';
import { formatByteCount } from '@tapsake/data/limits';
import type { Pin } from '@tapsake/data/scans/pin';

import { html, type SafeHtml } from './html.ts';
import { renderWebIcon, type WebIconName } from './icons.ts';

const DAY_MS = 86_400_000;

function renderIcon(name: WebIconName): SafeHtml {
  return { markup: renderWebIcon(name) };
}

export function renderTileRow(icon: WebIconName, title: string, detail: string | null): SafeHtml {
  return html`<span class="tile">${renderIcon(icon)}</span
    ><span><strong>${title}</strong><small>${detail}</small></span>`;
}

export function renderTextBubble(body: string): SafeHtml {
  return html`<p class="bubble text" dir="auto">${body}</p>`;
}

export function renderPinBubble(pin: Pin): SafeHtml {
  return html`<p class="bubble row">
    ${renderTileRow('pin', 'Shared location', describePinAccuracy(pin))}
  </p>`;
}

function renderAttachment({ mimeType, name, byteCount, url, thumbnailUrl }: Attachment): SafeHtml {
  if (mimeType === 'application/pdf') {
    const content = renderTileRow('document', name, `PDF · ${formatByteCount(byteCount)}`);
    return html`<a class="bubble row" href="${url}">${content}</a>`;
  }
  return html`<a class="photo" href="${url}"
    ><img src="${thumbnailUrl}" alt="${name}" loading="lazy"
  /></a>`;
}

function renderReceipt(thread: Thread, message: Message): SafeHtml {
  return isMessageRead(thread, message)
    ? html` · Read <span class="read">${renderIcon('read')}</span>`
    : html` · Sent ${renderIcon('sent')}`;
}

/** One `<li>` for each message. Without `timeZone`, times are local; with it, they name the zone. */
export function renderMessageRows({ thread, messages }: ThreadState, now: Date, timeZone?: string) {
  const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone });
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
    timeZoneName: timeZone ? 'short' : undefined,
  });
  const dayNames = new Map([
    [dayFormat.format(now.getTime() - DAY_MS), 'Yesterday'],
    [dayFormat.format(now), 'Today'],
  ]);
  const days = messages.map(({ createdAt }) => dayFormat.format(new Date(createdAt)));

  const rows = messages.map((message, index) => {
    const { body, pin, attachment } = message;
    const isOwn = message.side === thread.side;
    const newDay = days[index] === days[index - 1] ? undefined : days[index];
    const time = timeFormat.format(new Date(message.createdAt));
    return html`<li id="message-${message.sequence}" class="message ${isOwn && 'own'}">
      ${newDay ? html`<p class="day">${dayNames.get(newDay) ?? newDay}</p>` : null}
      <span class="visually-hidden">${isOwn ? 'You' : thread.counterpartName}:</span>
      ${body && renderTextBubble(body)} ${pin && renderPinBubble(pin)}
      ${attachment && renderAttachment(attachment)}
      <p class="time">${time}${isOwn && renderReceipt(thread, message)}</p>
    </li>`;
  });
  return rows.map(({ markup }) => markup).join('');
}
