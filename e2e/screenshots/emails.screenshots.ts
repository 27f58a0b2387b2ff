import { randomUUID } from 'node:crypto';

import { getDateFromToday } from '@tapsake/dev/seed/seedHelpers';
import { postMessage } from '@tapsake/dev/testing/chatFixtures';
import {
  createLostItemFixture,
  createWebFinderFixture,
  readEmailedThreadUrl,
} from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createLoanFixture,
  deleteReturn,
  patchDueDate,
  putReturn,
} from '@tapsake/dev/testing/loanFixtures';
import { listDeliveredEmails } from '@tapsake/dev/testing/notificationHelpers';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { readEmailedCode } from '@tapsake/dev/testing/readEmailedCode';
import { createReportedLoanFixture } from '@tapsake/dev/testing/supportFixtures';
import {
  createTransferFixture,
  postTransferAction,
  requestTransfer,
} from '@tapsake/dev/testing/transferFixtures';
import { createUserFixture, FIXTURE_PASSWORD } from '@tapsake/dev/testing/userFixtures';
import { runTransaction } from '@tapsake/server/database/runTransaction';
import { sendLoanReminders } from '@tapsake/server/features/loans/reminders';
import { expireTransfers } from '@tapsake/server/features/transfers/expireTransfers';

import { test as base } from '../support/fixtures.ts';
import { captureScreen } from './captureScreen.ts';
import { LONG_EMAIL, LONG_ITEM_NAME, LONG_USER_NAME } from './longNames.ts';

interface EmailFixtures {
  /** Captures the newest email to `address`. */
  captureEmail: (address: string, name: string) => Promise<void>;
}

const test = base.extend<EmailFixtures>({
  captureEmail: ({ server, page }, use) =>
    use(async (address, name) => {
      const html = (await listDeliveredEmails(server, address)).at(-1)?.html;
      if (!html) throw new Error(`No HTML email was sent to address ${address}`);
      await page.setContent(html);
      await captureScreen(page, `emails/${name}`);
    }),
});

test('verification and reset', async ({ server, captureEmail }) => {
  const { email, client } = await createUserFixture(server, { isEmailVerified: false });
  await client.post('/api/account/verification-code');
  await captureEmail(email, 'verification-code');

  await client.post('/api/password-reset-codes', { email });
  await captureEmail(email, 'reset-code');
});

test('email change', async ({ server, captureEmail }) => {
  const { email, client } = await createUserFixture(server);
  const newEmail = 'maya.new@example.com';
  await client.post('/api/account/email-change-code', {
    email: newEmail,
    password: FIXTURE_PASSWORD,
  });
  await captureEmail(newEmail, 'email-change-code');

  const code = await readEmailedCode(server, newEmail);
  await client.put('/api/account/email', { email: newEmail, code });
  await captureEmail(email, 'email-changed');
});

test('lost item', async ({ server, captureEmail }) => {
  const { owner, item } = await createLostItemFixture(server);
  const scanId = randomUUID();
  await owner.client.post(`/api/public/tags/${item.tagCode}/visits`, { id: scanId });
  await captureEmail(owner.email, 'lost-alert');

  const email = 'finder@example.com';
  const pin = JSON.stringify({ lat: 51.50722, lng: -0.1275, accuracyM: 12 });
  const body = 'Found at café.\nI left it with the barista.';
  const { browser, threadId } = await createWebFinderFixture(server, item, {
    scanId,
    body,
    email,
    pin,
  });
  await captureEmail(owner.email, 'finder-message');
  await captureEmail(email, 'finder-confirmation');

  await browser.get(await readEmailedThreadUrl(server, email));
  await postMessage(owner, threadId, 'Thank you! I’ll be there in ten minutes.');
  await server.runDelayedJobs();
  await captureEmail(email, 'owner-reply');
});

test('message to an unverified address', async ({ server, captureEmail }) => {
  const owner = await createUserFixture(server, { isEmailVerified: false });
  await createWebFinderFixture(server, await createItemFixture(server, { owner }));

  await captureEmail(owner.email, 'finder-message-unverified');
});

test('loan', async ({ server, captureEmail }) => {
  const { lender, borrower, loan } = await createLoanFixture(server, {
    dueAt: getDateFromToday(7),
  });
  await captureEmail(borrower.email, 'loan-started');

  await patchDueDate(lender, loan, getDateFromToday(-2));
  await captureEmail(borrower.email, 'loan-due-date');

  await sendLoanReminders(server.context, { isDaytimeOnly: false });
  await captureEmail(borrower.email, 'loan-reminder');

  await putReturn(borrower, loan);
  await captureEmail(lender.email, 'loan-returned-by-borrower');

  await deleteReturn(lender, loan);
  await captureEmail(borrower.email, 'loan-reopened');

  await putReturn(lender, loan);
  await captureEmail(borrower.email, 'loan-returned-by-lender');
});

test('transfer', async ({ server, captureEmail }) => {
  const { sender, recipient, item, transfer } = await createTransferFixture(server, {
    email: 'sam.recipient@example.com',
  });
  await captureEmail(recipient.email, 'transfer-request');

  await postTransferAction(sender, transfer, 'cancel');
  await captureEmail(recipient.email, 'transfer-cancelled');

  await postTransferAction(
    recipient,
    await requestTransfer(sender, item, recipient.email),
    'decline',
  );
  await captureEmail(sender.email, 'transfer-declined');

  const { expiresAt } = await requestTransfer(sender, item, recipient.email);
  await runTransaction(server.pool, (transaction) =>
    expireTransfers(transaction, new Date(expiresAt), item.id),
  );
  await captureEmail(sender.email, 'transfer-expired');

  await postTransferAction(
    recipient,
    await requestTransfer(sender, item, recipient.email),
    'accept',
  );
  await captureEmail(sender.email, 'transfer-accepted');
});

test('transfer invitation with long names', async ({ server, captureEmail }) => {
  const owner = await createUserFixture(server, { displayName: LONG_USER_NAME });
  const item = await createItemFixture(server, { owner, name: LONG_ITEM_NAME });
  const email = `invited.${LONG_EMAIL}`;
  await requestTransfer(owner, item, email);

  await captureEmail(email, 'transfer-invitation');
});

test('organization invitation', async ({ server, captureEmail }) => {
  const org = await createOrgFixture(server);
  const email = 'new.member@example.com';
  await org.owner.client.post(`/api/orgs/${org.id}/invitations`, {
    id: randomUUID(),
    email,
    role: 'member',
  });

  await captureEmail(email, 'org-invitation');
});

test('support request', async ({ server, captureEmail }) => {
  const staff = await createUserFixture(server, { isStaff: true });
  const user = await createUserFixture(server);
  const id = randomUUID();
  await user.client.post('/api/support-threads', {
    id,
    topic: 'tag_replacement',
    body: 'My tag came off in the wash.',
  });
  await captureEmail(staff.email, 'support-request');

  await postMessage(staff, id, 'Your new tag is on its way.');
  await server.runDelayedJobs();
  await captureEmail(user.email, 'support-reply');
});

test('report', async ({ server, captureEmail }) => {
  await createReportedLoanFixture(server);

  await captureEmail(server.context.config.moderationEmail, 'report');
});

test('loan that is due tomorrow', async ({ server, captureEmail }) => {
  const { lender, borrower, loan } = await createLoanFixture(server, {
    dueAt: getDateFromToday(1),
  });
  await server.waitForJobs();
  await sendLoanReminders(server.context, { isDaytimeOnly: false });
  await captureEmail(borrower.email, 'loan-due-tomorrow');

  await postMessage(borrower, String(loan.threadId), 'Can I keep it until Sunday?');
  await server.runDelayedJobs();
  await captureEmail(lender.email, 'borrower-message');
});

test('transfer to an unverified address', async ({ server, captureEmail }) => {
  const { recipient } = await createTransferFixture(server, { isEmailVerified: false });
  await captureEmail(recipient.email, 'transfer-request-unverified');
});
