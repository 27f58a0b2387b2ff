import path from 'node:path';

import { PDF_FIXTURE } from '@tapsake/dev/testing/fileFixtures';
import { lendItem } from '@tapsake/dev/testing/loanFixtures';

import { generateToken } from '../../features/auth/tokens.ts';
import { insertEmailLink } from '../../features/finder/emailQueries.ts';
import type { Scenario } from '../support/scenario.ts';
import { FINDER_BROWSER, PUBLIC } from './access.ts';
import type { RouteTable } from './RouteTable.ts';

async function createEmailLink({ server, threadId }: Scenario) {
  const linkToken = generateToken();
  await insertEmailLink(server.pool, threadId, linkToken);
  return { linkToken };
}

/** Lends to a borrower without an account, who opens the link in the finder's browser. */
async function openBorrowerLink({ owner, finder, item }: Scenario) {
  const { id, threadId } = await lendItem(owner, item);
  const { data } = await owner.client.post<{ url: string }>(`/api/loans/${id}/links`);
  const linkToken = path.basename(data.url);
  await finder.client.get(`/b/${linkToken}`);
  return { linkToken, threadId };
}

/** The web pages. `/borrowed` shares the handlers of its other forms with `/threads`. */
export const PAGE_ROUTES: RouteTable = {
  'GET /': { access: PUBLIC, query: { code: ':tagCode' } },
  'GET /setup': { access: PUBLIC },
  'GET /privacy': { access: PUBLIC },
  'GET /delete-account': { access: PUBLIC },
  'GET /open/*target': { access: PUBLIC },
  'GET /.well-known/apple-app-site-association': { access: PUBLIC },
  'GET /.well-known/assetlinks.json': { access: PUBLIC },

  'GET /t/:tagCode': { access: PUBLIC },
  'POST /t/:tagCode': {
    access: PUBLIC,
    body: { id: ':newId', scanId: ':newId', body: 'Hello', email: '', pin: '' },
  },
  'GET /replies/:linkToken': { access: PUBLIC, setUp: createEmailLink },
  'GET /replies/:linkToken/unsubscribe': { access: PUBLIC, setUp: createEmailLink },
  'POST /replies/:linkToken/unsubscribe': { access: PUBLIC, setUp: createEmailLink },

  'GET /threads/:threadId': { access: FINDER_BROWSER },
  'POST /threads/:threadId/messages': {
    access: FINDER_BROWSER,
    body: { id: ':newId', body: 'Hello', seenSequence: 0 },
  },
  'POST /threads/:threadId/attachments': {
    access: FINDER_BROWSER,
    body: { id: ':newId' },
    file: PDF_FIXTURE,
  },
  'POST /threads/:threadId/block': { access: FINDER_BROWSER },
  'POST /threads/:threadId/unblock': { access: FINDER_BROWSER },
  'GET /threads/:threadId/report': { access: FINDER_BROWSER },
  'POST /threads/:threadId/report': {
    access: FINDER_BROWSER,
    body: { id: ':newId', reason: 'Spam' },
  },

  'GET /b/:linkToken': { access: PUBLIC, setUp: openBorrowerLink },
  'GET /borrowed/:threadId': { access: FINDER_BROWSER, setUp: openBorrowerLink },
  'POST /borrowed/:threadId/return': { access: FINDER_BROWSER, setUp: openBorrowerLink },
};
