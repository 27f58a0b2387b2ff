import path from 'node:path';

import { Eta } from 'eta';
import type { SendMailOptions } from 'nodemailer';

import type { EmailMessage } from './EmailMessage.ts';

const SIGNATURE = 'Tapsake · Tap it. Track it. Get it back.';

// The mark is an inline attachment, so opening an email makes no request.
const MARK_ATTACHMENT = { cid: 'tapsake-mark', path: path.join(import.meta.dirname, 'mark.png') };

const templates = new Eta({ views: import.meta.dirname, cache: true });

function renderPlainText(message: EmailMessage): string {
  const { heading, quote, paragraphs, code, button, footer, unsubscribeUrl } = message;
  const blocks = [
    heading,
    quote && quote.replace(/^/gm, '> '),
    ...paragraphs,
    code,
    button && `${button.label}: ${button.url}`,
    footer,
    unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
    SIGNATURE,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function renderEmail(message: EmailMessage): SendMailOptions {
  const { to, subject, heading = subject, unsubscribeUrl } = message;
  return {
    to,
    subject,
    text: renderPlainText({ ...message, heading }),
    html: templates.render('layout', {
      ...message,
      heading,
      // An inbox lists the first text of the body, which would otherwise repeat the subject.
      previewText: message.quote ?? message.paragraphs[0] ?? '',
      markContentId: MARK_ATTACHMENT.cid,
      signature: SIGNATURE,
    }),
    attachments: [MARK_ATTACHMENT],
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribeUrl && {
        'List-Unsubscribe': `<${unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}
