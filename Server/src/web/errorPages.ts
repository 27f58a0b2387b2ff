import type { ErrorRequestHandler } from 'express';

import type { ServerContext } from '../context.ts';
import { convertToRequestError } from '../http/errorHandler.ts';
import { RequestError } from '../http/RequestError.ts';
import { type Notice, sendNoticePage, TAG_CODE_LINK } from './sendPage.ts';

const NOT_FOUND_NOTICE: Notice = {
  icon: 'alert',
  tone: 'neutral',
  title: 'Page not found',
  message: 'Check the address, or tap the tag again.',
  link: TAG_CODE_LINK,
};

/** Answers NOT_FOUND with `notice` in place of the general 404 page. */
export function createNotFoundHandler(notice: Omit<Notice, 'tone'>): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (error instanceof RequestError && error.code === 'NOT_FOUND') {
      sendNoticePage(response.status(404), { ...notice, tone: 'neutral' });
    } else {
      next(error);
    }
  };
}

export function createErrorPageHandler({ logger }: ServerContext): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, message } = convertToRequestError(error, logger);
    if (status === 404) {
      sendNoticePage(response.status(status), NOT_FOUND_NOTICE);
      return;
    }
    sendNoticePage(response.status(status), {
      icon: 'alert',
      tone: 'danger',
      title: 'That didn’t work',
      message,
      // An empty `path` links to the URL of the page itself.
      link: request.method === 'GET' ? { label: 'Try again', path: '' } : undefined,
    });
  };
}
