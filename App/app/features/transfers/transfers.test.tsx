import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { DeviceEventEmitter, Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import {
  pendingTransferResponseSchema,
  transferPageSchema,
  transferPreviewSchema,
  transferSchema,
} from '@tapsake/data/transfers/schemas';

import { buildItem, buildUser } from '../../../testing/builders';
import { buildErrorResponse, fillFields } from '../../../testing/forms';
import { pressButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const CREATE_PATH = '/api/items/:itemId/transfers';
const EMAIL_LABEL = 'Recipient’s email';
const TRANSFER = {
  id: generateUuid(),
  itemId: generateUuid(),
  itemName: 'City bike',
  itemCategory: 'Bike',
  fromUserId: generateUuid(),
  fromUserName: 'Priya',
  toEmail: 'sam@example.com',
  toUserId: null,
  status: 'pending',
  createdAt: dayjs().subtract(1, 'day').toISOString(),
  expiresAt: dayjs().add(13, 'days').toISOString(),
};

function stubPendingTransfer(transfer) {
  app.api.setResponse('GET', '/api/items/:itemId/pending-transfer', {
    schema: pendingTransferResponseSchema,
    body: { transfer },
  });
}

async function openItemScreen(name) {
  const item = buildItem();
  app.stubItems(item);
  await app.render({ route: { name, params: { itemId: item.id } } });
}

async function submitEmail(email) {
  await fillFields({ [EMAIL_LABEL]: email });
  await pressButton('Next');
}

describe('Transfer', () => {
  test('sends the request two presses after the email', async () => {
    app.api.setResponse('POST', CREATE_PATH, { schema: transferSchema, body: TRANSFER });
    await openItemScreen('Transfer');

    await submitEmail(' Sam@Example.com ');
    await pressButton('Send transfer request');

    expect(await screen.findByText('Transfer request sent')).toBeOnTheScreen();
    expect(app.api.getRequests('POST', CREATE_PATH)[0].body.toEmail).toBe('sam@example.com');
  });

  test('lists what moves before it sends anything', async () => {
    app.api.setResponse('GET', '/api/items/:itemId/transfer-preview', {
      schema: transferPreviewSchema,
      body: { scanCount: 12, loanCount: 1, hasEquipmentRecord: true },
    });
    await openItemScreen('Transfer');

    await submitEmail('sam@example.com');

    expect(await screen.findByText('12 scans')).toBeVisible();
    expect(app.api.getRequests('POST', CREATE_PATH)).toEqual([]);
  });

  test('keeps the email after Back', async () => {
    await openItemScreen('Transfer');
    await submitEmail('sam@example.com');

    await pressButton('Back');

    expect(await screen.findByLabelText(EMAIL_LABEL)).toHaveDisplayValue('sam@example.com');
  });

  if (Platform.OS === 'android') {
    test('returns from the confirmation to the email on the back button', async () => {
      await openItemScreen('Transfer');
      await submitEmail('sam@example.com');
      await screen.findByRole('button', { name: 'Send transfer request' });

      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByLabelText(EMAIL_LABEL)).toBeVisible();
    });
  }

  test.each([
    ['sam@', /Enter an email address/],
    ['MAYA@example.com', /your own address/],
  ])('rejects "%s" beside the field', async (email, expectedMessage) => {
    await openItemScreen('Transfer');

    await submitEmail(email);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

test('Item Detail cancels the pending transfer', async () => {
  stubPendingTransfer(TRANSFER);
  app.api.setResponse('POST', `/api/transfers/${TRANSFER.id}/cancel`, { status: 204 });
  await openItemScreen('ItemDetail');

  await pressButton('Cancel transfer');

  expect(await screen.findByText('Transfer cancelled')).toBeOnTheScreen();
});

test('Item Detail disables Transfer while a transfer is pending', async () => {
  stubPendingTransfer(TRANSFER);

  await openItemScreen('ItemDetail');

  expect(await screen.findByRole('button', { name: 'Transfer', disabled: true })).toBeVisible();
});

describe('an incoming transfer', () => {
  async function openItems(acceptResponse) {
    app.api.setResponse('GET', '/api/transfers', {
      schema: transferPageSchema,
      body: { transfers: [TRANSFER], nextCursor: null, hasHiddenTransfers: false },
    });
    app.api.setResponse('POST', `/api/transfers/${TRANSFER.id}/accept`, acceptResponse);
    await app.render();
  }

  test('is replaced by a confirmation after Accept', async () => {
    await openItems({ status: 204 });

    await pressButton('Accept');

    expect(await screen.findByText('City bike is now yours')).toBeOnTheScreen();
  });

  test('stays, with the reason, while the item is lent', async () => {
    await openItems(buildErrorResponse('ITEM_LENT'));

    await pressButton('Accept');

    expect(await screen.findByText(/This item is lent out/)).toBeOnTheScreen();
    expect(screen.getByText('City bike · Expires in 13 days')).toBeVisible();
  });

  test('opens Verify Email for an unverified user', async () => {
    app.api.setResponse('GET', '/api/transfers', {
      schema: transferPageSchema,
      body: { transfers: [], nextCursor: null, hasHiddenTransfers: true },
    });
    await app.render({ user: buildUser({ isEmailVerified: false }) });

    await pressButton('Verify email');

    expect(await screen.findByLabelText('Code')).toBeVisible();
  });
});
