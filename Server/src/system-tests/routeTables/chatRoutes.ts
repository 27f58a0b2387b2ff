import { randomUUID } from 'node:crypto';

import { postAttachment } from '@tapsake/dev/testing/chatFixtures';
import { createReportFixture } from '@tapsake/dev/testing/supportFixtures';

import { addPhoto, IMAGE_FILE, parseFileId, type Scenario } from '../support/scenario.ts';
import { ANY_USER, FINDER, PUBLIC, STAFF, THREAD_PARTICIPANTS } from './access.ts';
import type { RouteTable } from './RouteTable.ts';

const MESSAGE = { id: ':newId', body: 'Hello', pin: { lat: 52.5, lng: 13.4, accuracyM: 12 } };

async function sendAttachment({ finder, threadId }: Scenario) {
  const { data } = await postAttachment(finder, threadId, {
    content: IMAGE_FILE,
    fileName: 'photo.jpg',
  });
  return { fileId: parseFileId(data.attachment?.url) };
}

async function reportThread({ finder, threadId }: Scenario) {
  return { reportId: await createReportFixture(finder, threadId) };
}

async function startSupportThread({ owner }: Scenario) {
  const id = randomUUID();
  await owner.client.post('/api/support-threads', { id, topic: 'question', body: 'Hello' });
  return { threadId: id };
}

/** Chat, the finder's API and support. */
export const CHAT_ROUTES: RouteTable = {
  'GET /api/threads': { access: { ...ANY_USER, finder: 'ok' }, query: { itemId: ':itemId' } },
  'GET /api/unread-messages': {
    access: { ...ANY_USER, finder: 'ok' },
    query: { itemId: ':itemId' },
  },
  'GET /api/threads/:threadId': { access: THREAD_PARTICIPANTS },
  'GET /api/threads/:threadId/messages': { access: THREAD_PARTICIPANTS },
  'POST /api/threads/:threadId/messages': { access: THREAD_PARTICIPANTS, body: MESSAGE },
  'POST /api/threads/:threadId/attachments': {
    access: THREAD_PARTICIPANTS,
    body: { id: ':newId', body: 'Hello' },
    file: IMAGE_FILE,
  },
  'GET /api/threads/:threadId/attachments/:fileId/:variant': {
    access: THREAD_PARTICIPANTS,
    setUp: sendAttachment,
  },
  'GET /api/threads/:threadId/item-photos/:fileId': {
    access: THREAD_PARTICIPANTS,
    setUp: addPhoto,
  },
  'PUT /api/threads/:threadId/read': { access: THREAD_PARTICIPANTS, body: { sequence: 1 } },
  'PUT /api/threads/:threadId/block': { access: THREAD_PARTICIPANTS },
  'DELETE /api/threads/:threadId/block': { access: THREAD_PARTICIPANTS },
  'POST /api/threads/:threadId/reports': {
    access: THREAD_PARTICIPANTS,
    body: { id: ':newId', reason: 'Spam' },
  },
  'DELETE /api/finder-token': { access: FINDER },

  'GET /api/public/tags/:tagCode': { access: PUBLIC },
  'GET /api/public/tags/:tagCode/photos/:fileId/:variant': { access: PUBLIC, setUp: addPhoto },
  'POST /api/public/tags/:tagCode/visits': { access: PUBLIC, body: { id: ':newId' } },
  'POST /api/public/tags/:tagCode/messages': {
    access: PUBLIC,
    body: { ...MESSAGE, scanId: ':newId', email: ':unusedEmail' },
  },

  'GET /api/support-threads': { access: ANY_USER },
  'POST /api/support-threads': {
    access: ANY_USER,
    body: { id: ':newId', topic: 'question', body: 'Hello' },
  },
  'GET /api/support-queue': { access: STAFF },
  'DELETE /api/support-queue/:threadId': {
    access: STAFF,
    setUp: startSupportThread,
    body: { lastSeenSequence: 1 },
  },
  'GET /api/reports': { access: STAFF, query: { status: 'open' } },
  'GET /api/reports/:reportId': { access: STAFF, setUp: reportThread },
  'PUT /api/reports/:reportId/resolution': {
    access: STAFF,
    setUp: reportThread,
    body: { resolution: 'thread_closed' },
  },
};
