import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { borrowerMatchListSchema } from '@tapsake/data/loans/borrowers';
import { loanTemplatePageSchema } from '@tapsake/data/loans/lendingTools';
import { borrowerLinkSchema, loanPageSchema, loanSchema } from '@tapsake/data/loans/schemas';

import { getLocalCalendarDate } from '@app/utils/formatDates';

import { buildItem, buildUser } from '../../../testing/builders';
import { buildErrorResponse, fillFields } from '../../../testing/forms';
import { chooseMenuOption, pressButton } from '../../../testing/interactions';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();
const ITEM_LOANS_PATH = '/api/items/:itemId/loans';
const RETURN_PATH = '/api/loans/:loanId/return';
const PRO_USER = buildUser({ plan: 'pro' });
const PRIYA = {
  id: generateUuid(),
  displayName: 'Priya Nair',
  hasBorrowed: true,
  isColleague: false,
};

function buildLoan(overrides = {}) {
  return {
    id: generateUuid(),
    itemId: generateUuid(),
    item: { name: 'Film camera', category: 'Camera', thumbnailUrl: null },
    side: 'lender',
    lenderName: 'Maya',
    borrowerUserId: null,
    borrowerName: 'Leo',
    threadId: generateUuid(),
    startAt: '2025-05-02T10:00:00.000Z',
    dueAt: '2025-05-09',
    daysUntilDue: -2,
    returnedAt: null,
    lastReminderAt: null,
    canReopen: false,
    canShareLink: false,
    ...overrides,
  };
}

function stubBorrowerLink() {
  const link = { url: 'https://example.com/b/1', text: 'Hi Leo https://example.com/b/1' };
  app.api.setResponse('POST', '/api/loans/:loanId/links', {
    schema: borrowerLinkSchema,
    body: link,
  });
  return link;
}

function stubLoans(path, ...loans) {
  app.api.setResponse('GET', path, { schema: loanPageSchema, body: { loans, nextCursor: null } });
}

function stubLoanResponse(method, path, overrides) {
  app.api.setResponse(method, path, { schema: loanSchema, body: buildLoan(overrides) });
}

function stubTemplates(...loanTemplates) {
  app.api.setResponse('GET', '/api/loan-templates', {
    schema: loanTemplatePageSchema,
    body: { loanTemplates, nextCursor: null },
  });
}

async function waitForOnlyRequest(method, path) {
  await waitFor(() => expect(app.api.getRequests(method, path)).toHaveLength(1));
  return app.api.getRequests(method, path)[0];
}

async function chooseRadio(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

describe('Lend', () => {
  async function openLend({ user, matches = [] } = {}) {
    const item = buildItem();
    app.stubItems(item);
    app.api.setResponse('GET', '/api/borrowers', {
      schema: borrowerMatchListSchema,
      body: { users: matches },
    });
    stubLoanResponse('POST', ITEM_LOANS_PATH);
    await app.render({ user, route: { name: 'Lend', params: { itemId: item.id } } });
  }

  test('lends to a typed name with a preset due date', async () => {
    await openLend();

    await fillFields({ Borrower: ' Leo ' });
    await chooseRadio(/^3 days/);
    await pressButton('Save');

    const { body } = await waitForOnlyRequest('POST', ITEM_LOANS_PATH);
    expect(body).toEqual({
      id: expect.any(String),
      borrowerName: 'Leo',
      dueAt: getLocalCalendarDate(3),
    });
  });

  test('shares the link from the toast after a loan to a typed name', async () => {
    const link = stubBorrowerLink();
    await openLend();
    stubLoanResponse('POST', ITEM_LOANS_PATH, { canShareLink: true });
    await fillFields({ Borrower: 'Leo' });
    await pressButton('Save');

    await pressButton(/Share link/);

    await waitFor(() => expect(app.services.sharing.sharedTexts).toEqual([link.text]));
  });

  test('lends to an account from the search', async () => {
    await openLend({ matches: [PRIYA] });

    await fillFields({ Borrower: 'Priya' });
    await chooseRadio(/Priya Nair/);
    await pressButton('Save');

    const { body } = await waitForOnlyRequest('POST', ITEM_LOANS_PATH);
    expect(body).toEqual({
      id: expect.any(String),
      borrowerUserId: PRIYA.id,
      dueAt: getLocalCalendarDate(7),
    });
  });

  test.each([
    ['', 'Enter a name.'],
    ['leo@example.com', 'Choose their account, or enter their name.'],
  ])('rejects the borrower "%s" beside the field', async (text, expectedMessage) => {
    await openLend();

    await fillFields({ Borrower: text });
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(app.api.getRequests('POST', ITEM_LOANS_PATH)).toEqual([]);
  });

  test('selects the account that an email address matches', async () => {
    await openLend({ matches: [PRIYA] });

    await fillFields({ Borrower: 'priya@example.com' });

    expect(await screen.findByRole('radio', { name: /Priya Nair/, checked: true })).toBeVisible();
  });

  test('selects no match of an earlier search for an address that is typed offline', async () => {
    await openLend({ matches: [PRIYA] });
    await screen.findByText('Priya Nair');
    await act(() => app.services.network.setOnline(false));

    await fillFields({ Borrower: 'leo@example.com' });

    await screen.findByText('Not available offline');
    expect(screen.getByRole('radio', { name: /Priya Nair/ })).not.toBeChecked();
  });

  test('says that an address has no account', async () => {
    await openLend();

    await fillFields({ Borrower: 'leo@example.com' });

    expect(await screen.findByText('No account found')).toBeVisible();
  });

  test('keeps the form after a failed save', async () => {
    await openLend();
    app.api.setResponse('POST', ITEM_LOANS_PATH, buildErrorResponse('ITEM_LOST'));

    await fillFields({ Borrower: 'Leo' });
    await pressButton('Save');

    expect(await screen.findByText(/Mark it found first/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('Leo');
  });

  test('takes the borrower and the duration from a template', async () => {
    stubTemplates({
      id: generateUuid(),
      borrowerUserId: PRIYA.id,
      borrowerName: 'Priya Nair',
      durationDays: 10,
      createdAt: '2025-05-02T10:00:00.000Z',
    });
    await openLend({ user: PRO_USER });

    await pressButton(/Use a loan template/);
    await chooseMenuOption('Priya Nair · 10 days');
    await screen.findByDisplayValue('Priya Nair');
    await pressButton('Save');

    const { body } = await waitForOnlyRequest('POST', ITEM_LOANS_PATH);
    expect(body).toMatchObject({ borrowerUserId: PRIYA.id, dueAt: getLocalCalendarDate(10) });
  });
});

describe('Item Detail of a lent item', () => {
  async function openLentItem(role) {
    const { id, borrowerName, dueAt, daysUntilDue } = buildLoan();
    const item = buildItem({
      role,
      status: 'lent',
      loan: { id, borrowerName, dueAt, daysUntilDue },
    });
    app.stubItems(item);
    await app.render({ route: { name: 'ItemDetail', params: { itemId: item.id } } });
  }

  test('shows a Member the loan without Return', async () => {
    await openLentItem('member');

    expect(await screen.findByText('With Leo · Was due Fri 9 May 2025')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Return' })).toBeNull();
  });

  test('reopens the loan on Undo after Return', async () => {
    stubLoanResponse('PUT', RETURN_PATH, { canReopen: true });
    stubLoanResponse('DELETE', RETURN_PATH);
    await openLentItem('owner');

    await pressButton('Return');
    await fireEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByText('Loan reopened')).toBeOnTheScreen();
  });
});

describe('Loan Detail', () => {
  async function openLoan(overrides) {
    stubLoanResponse('GET', '/api/loans/:loanId', overrides);
    await app.render({ route: { name: 'LoanDetail', params: { loanId: generateUuid() } } });
  }

  test('shows the borrower Return, but no link to the item or the due date form', async () => {
    await openLoan({ side: 'borrower' });

    expect(await screen.findByRole('button', { name: 'Return' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Due date|Film camera/ })).toBeNull();
  });

  test('sends the picked due date unchanged', async () => {
    stubLoanResponse('PATCH', '/api/loans/:loanId');
    await openLoan();

    await pressButton(/Due date.*Fri 9 May/);
    await pressButton(/Due date\W+9 May 2025/);
    await fireEvent(await screen.findByTestId('date-picker-view'), 'change', '2025-06-01');
    await pressButton('Save');

    const { body } = await waitForOnlyRequest('PATCH', '/api/loans/:loanId');
    expect(body).toEqual({ dueAt: '2025-06-01' });
  });

  test('shares the link of a loan to a borrower who has no account', async () => {
    const link = stubBorrowerLink();
    await openLoan({ canShareLink: true });

    await pressButton(/Share loan link/);

    await waitFor(() => expect(app.services.sharing.sharedTexts).toEqual([link.text]));
  });
});

describe('Items', () => {
  test('shows two overdue cards and a link to the full list', async () => {
    stubLoans('/api/overdue-loans', buildLoan(), buildLoan(), buildLoan());

    await app.render();

    expect(await screen.findAllByText('Film camera · With Leo')).toHaveLength(2);
    expect(screen.getByRole('button', { name: /All overdue loans/ })).toBeVisible();
  });

  test('opens the borrowed items from their card', async () => {
    stubLoans('/api/borrowed-loans', buildLoan({ side: 'borrower', daysUntilDue: 1 }));
    await app.render();

    await pressButton(/You’re borrowing.*Film camera · Due tomorrow/);

    expect(await screen.findByText('From Maya · Due tomorrow')).toBeVisible();
  });

  test('lists borrowed items with their lender', async () => {
    stubLoans('/api/borrowed-loans', buildLoan({ side: 'borrower', daysUntilDue: 0 }));
    await app.render();

    await pressButton('Personal');
    await chooseMenuOption('Borrowed');

    expect(await screen.findByText('From Maya · Due today')).toBeVisible();
  });
});

describe('Lending Tools', () => {
  test('describes the tools to a Free user and offers Pro', async () => {
    await app.render({ route: { name: 'LendingTools' } });

    expect(await screen.findByText('Lending history export')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Get Pro' })).toBeVisible();
  });

  test('opens the share sheet with the lending history', async () => {
    stubTemplates();
    await app.render({ user: PRO_USER, route: { name: 'LendingTools' } });

    await pressButton(/Export lending history/);

    await waitFor(() =>
      expect(app.services.sharing.sharedFiles).toMatchObject([
        { name: 'tapsake-lending-history.csv' },
      ]),
    );
  });

  test('names the allowed range for a template’s duration', async () => {
    await app.render({
      user: PRO_USER,
      route: { name: 'NewLoanTemplate', params: { orgId: null } },
    });

    await fillFields({ Borrower: 'Leo', Days: 'ten' });
    await pressButton('Save');

    expect(await screen.findByText('Enter a number of days from 1 to 365.')).toBeVisible();
  });
});
