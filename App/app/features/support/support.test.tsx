import { screen } from '@testing-library/react-native';

import { messagePageSchema, threadPageSchema, threadSchema } from '@tapsake/data/chat/schemas';
import {
  reportPageSchema,
  reportSchema,
  supportQueuePageSchema,
} from '@tapsake/data/support/schemas';
import { buildMessage, buildThread, THREAD_ID } from '@tapsake/dev/testing/chatBuilders';

import { buildUser } from '../../../testing/builders';
import { buildErrorResponse, fillFields } from '../../../testing/forms';
import { chooseMenuOption, pressButton, pressDialogButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const PAST_TIME = '2025-04-14T09:00:00.000Z';
const MESSAGE = buildMessage(1, { side: 'owner', body: 'My tag cracked.' });
const THREAD = buildThread({
  kind: 'support',
  subject: 'Tag replacement',
  counterpartName: 'Tapsake Support',
  item: null,
  lastSequence: 1,
  lastMessage: MESSAGE,
});

function stubPage(path, schema, rows) {
  app.api.setResponse('GET', path, { schema, body: { ...rows, nextCursor: null } });
}

function openAsStaff(name, params) {
  return app.render({ user: buildUser({ isStaff: true }), route: { name, params } });
}

describe('Support', () => {
  function openSupport({ threads = [], user } = {}) {
    stubPage('/api/support-threads', threadPageSchema, { threads });
    return app.render({ user, route: { name: 'Support' } });
  }

  async function sendRequest(text) {
    await pressButton(/Tag replacement/);
    await fillFields({ 'Your message': text });
    await pressButton('Send');
  }

  test('lists earlier requests', async () => {
    await openSupport({ threads: [THREAD] });

    expect(await screen.findByText('My tag cracked.')).toBeOnTheScreen();
  });

  test('mentions priority support on a paid plan', async () => {
    await openSupport({ user: buildUser({ plan: 'pro' }) });

    expect(await screen.findByText(/Your Pro plan includes priority support/)).toBeOnTheScreen();
  });

  test('states only the reply time on a lapsed plan', async () => {
    await openSupport({ user: buildUser({ plan: 'pro', isPlanLapsed: true }) });

    expect(await screen.findByText('We reply within one business day.')).toBeOnTheScreen();
  });

  test('sends the topic and the message, and opens the thread', async () => {
    app.api.setResponse('POST', '/api/support-threads', { schema: threadSchema, body: THREAD });
    app.api.setResponse('GET', '/api/threads/:id', { schema: threadSchema, body: THREAD });
    stubPage('/api/threads/:id/messages', messagePageSchema, { messages: [MESSAGE] });
    await openSupport();

    await sendRequest('My tag cracked.');

    expect(await screen.findByTestId('thread-banner')).toBeOnTheScreen();
    expect(app.api.getRequests('POST', '/api/support-threads')).toMatchObject([
      { body: { topic: 'tag_replacement', body: 'My tag cracked.' } },
    ]);
  });

  test('does not send a blank message', async () => {
    await openSupport();

    await sendRequest('  ');

    expect(await screen.findByText('Write a message.')).toBeOnTheScreen();
    expect(app.api.getRequests('POST', '/api/support-threads')).toEqual([]);
  });

  test('keeps the message when sending fails', async () => {
    const response = buildErrorResponse('INTERNAL_ERROR');
    app.api.setResponse('POST', '/api/support-threads', response);
    await openSupport();

    await sendRequest('My tag cracked.');

    expect(await screen.findByText(response.error.message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('My tag cracked.')).toBeOnTheScreen();
  });
});

describe('Support queue', () => {
  const ENTRY = {
    id: THREAD_ID,
    subject: 'Question',
    requesterName: 'Leo Martin',
    plan: 'pro',
    lastMessage: MESSAGE,
    awaitingReplySince: MESSAGE.createdAt,
    replyDueAt: PAST_TIME,
  };
  const stubQueue = (...entries) =>
    stubPage('/api/support-queue', supportQueuePageSchema, { entries });

  test.each([
    [/Leo Martin · Pro · Question · Was due/, PAST_TIME],
    [/Leo Martin · Pro · Question · Reply by/, '2999-01-01T09:00:00.000Z'],
  ])('shows %s for the deadline %s', async (expectedName, replyDueAt) => {
    stubQueue({ ...ENTRY, replyDueAt });

    await openAsStaff('SupportQueue');

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('removes a request that needs no reply', async () => {
    stubQueue(ENTRY);
    app.api.setResponse('DELETE', '/api/support-queue/:id', () => {
      stubQueue();
      return { status: 204 };
    });
    await openAsStaff('SupportQueue');

    await pressButton('No reply needed for Leo Martin');
    await pressDialogButton('Remove');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(app.api.getRequests('DELETE', `/api/support-queue/${THREAD_ID}`)).toMatchObject([
      { body: { lastSeenSequence: 1 } },
    ]);
  });
});

describe('Reports', () => {
  const REPORT = {
    id: '44444444-4444-4444-8444-444444444444',
    threadId: THREAD_ID,
    threadKind: 'found',
    isThreadClosed: false,
    itemName: 'Green backpack',
    reporterSide: 'other',
    reporterId: null,
    reporterName: null,
    reportedUser: {
      id: '55555555-5555-4555-8555-555555555555',
      displayName: 'Rex Dalton',
      isSuspended: false,
    },
    reason: 'Threats',
    createdAt: PAST_TIME,
    outcome: null,
  };

  function openReport(report) {
    app.api.setResponse('GET', '/api/reports/:id', { schema: reportSchema, body: report });
    return openAsStaff('ReportDetail', { reportId: report.id });
  }

  test('filters the list by status', async () => {
    stubPage('/api/reports', reportPageSchema, { reports: [] });
    await openAsStaff('ReportList');
    await screen.findByText('No open reports');

    await pressButton('Open');
    await chooseMenuOption('Resolved');

    expect(await screen.findByText('No resolved reports')).toBeOnTheScreen();
    expect(app.api.getRequests('GET', '/api/reports').at(-1).query.status).toBe('resolved');
  });

  test('offers no suspension for a finder', async () => {
    await openReport({ ...REPORT, reporterSide: 'owner', reportedUser: null });

    expect(await screen.findByText(/no account to suspend/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Suspend account' })).toBeNull();
  });

  test.each([
    ['Dismiss report', 'Dismiss', 'Dismissed'],
    ['Close conversation', 'Close it', 'Conversation closed'],
    ['Suspend account', 'Suspend', 'Account suspended'],
  ])(
    'replaces the actions with the outcome after %s',
    async (action, confirmLabel, expectedText) => {
      app.api.setResponse('PUT', '/api/reports/:id/resolution', ({ body: { resolution } }) => {
        const outcome = { resolution, resolvedAt: PAST_TIME, resolverName: 'Sam Rivera' };
        const response = { schema: reportSchema, body: { ...REPORT, outcome } };
        app.api.setResponse('GET', '/api/reports/:id', response);
        return response;
      });
      await openReport(REPORT);

      await pressButton(action);
      await pressDialogButton(confirmLabel);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByText('Decision')).toBeNull();
    },
  );
});
