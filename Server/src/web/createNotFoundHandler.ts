import type { ErrorRequestHandler } from 'express';

import { RequestError } from '../http/RequestError.ts';
import { type Notice, sendNoticePage } from './sendPage.ts';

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
