import path from 'node:path';

import { Eta } from 'eta';
import type { Response } from 'express';

import { SCRIPTS, STYLESHEETS } from './assets.ts';
import { renderWebIcon, type WebIconName } from './icons.ts';

const eta = new Eta({
  views: path.join(import.meta.dirname, 'templates'),
  cache: true,
  rmWhitespace: true,
  autoTrim: false,
});

const styleSources = Object.values(STYLESHEETS).map(({ policySource }) => policySource);

const PAGE_HEADERS = {
  'Cache-Control': 'private, no-cache',
  'Content-Security-Policy': [
    "default-src 'self'",
    `style-src ${styleSources.join(' ')}`,
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'X-Robots-Tag': 'noindex',
};

/** Renders `templates/<templateName>.eta`. There, `<%= %>` escapes a value and `<%~ %>` does not. */
export function sendPage(response: Response, templateName: string, data: object = {}): void {
  const helpers = { icon: renderWebIcon, stylesheets: STYLESHEETS, scripts: SCRIPTS };
  response
    .set(PAGE_HEADERS)
    .type('html')
    .send(eta.render(templateName, { ...data, ...helpers }));
}

export interface Notice {
  icon: WebIconName;
  tone: 'success' | 'danger' | 'primary' | 'neutral';
  title: string;
  message: string;
  link?: { label: string; path: string };
  /** Adds a button that posts to the page's own URL. */
  submitLabel?: string;
}

export const TAG_CODE_LINK = { label: 'Enter a tag code', path: '/' };

/** A page with an icon, a title, one message and an optional action. */
export function sendNoticePage(response: Response, notice: Notice): void {
  sendPage(response, 'notice', { notice });
}
