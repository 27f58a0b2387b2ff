import { type LoginName, SEED_PASSWORD } from '@tapsake/dev/seed/logins';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureSaveStates } from './captureSaveStates.ts';
import { captureScreen } from './captureScreen.ts';
import { getControl, getSkeletons } from './screenPaths.ts';

/** The start of a control's name, or the texts to type by field label. */
type Step = string | Record<string, string>;
/** A seeded login or null for none, the steps to a change, and the control that sends it. */
type SavePath = [LoginName | null, ...Step[], string];

const EMAIL = 'sam@example.com';
const ACCOUNT = ['More', 'Account:'];
const MEMBERS = ['Organization', 'Members'];
const SETTINGS = ['Organization', 'Organization settings'];
const SITE_MENU = ['Organization', 'Sites', 'Actions for Van 2'];
const THREAD_MENU = ['Inbox', 'Biscuit · ', 'Conversation options'];

// prettier-ignore
const SAVE_PATHS: Record<string, SavePath> = {
  'sign-in': [null, { Email: EMAIL, Password: SEED_PASSWORD }, 'Sign in'],
  'sign-up': [null, 'Create account', { Name: 'Sam', Email: EMAIL, Password: SEED_PASSWORD }, 'Create account'],
  'forgot-password': [null, { Email: EMAIL }, 'Forgot password', 'Send code'],
  'reset-password': [null, { Email: EMAIL }, 'Forgot password', 'Send code', { Code: '123456', 'New password': SEED_PASSWORD }, 'Reset password'],
  'new-code': [null, { Email: EMAIL }, 'Forgot password', 'Send code', 'Send a new code'],
  'name-edit': ['pro', ...ACCOUNT, 'Name', { Name: 'Maya Lin' }, 'Save'],
  'password-change': ['pro', ...ACCOUNT, 'Change password', { 'Current password': SEED_PASSWORD, 'New password': 'new-password' }, 'Save'],
  'email-change': ['pro', ...ACCOUNT, 'Change email', { 'New email': EMAIL, Password: SEED_PASSWORD }, 'Send code'],
  'email-code': ['pro', ...ACCOUNT, 'Change email', { 'New email': EMAIL, Password: SEED_PASSWORD }, 'Send code', { Code: '123456' }, 'Verify'],
  'sign-out-everywhere': ['pro', ...ACCOUNT, 'Sign out everywhere', 'Sign out$'],
  'account-deletion': ['pro', ...ACCOUNT, 'Delete account', { Password: SEED_PASSWORD }, 'Delete my account'],
  'contact-sharing': ['pro', 'More', 'Privacy', 'Share my contact details'],
  'notification-setting': ['pro', 'More', 'Notifications', 'Lost item alerts: Email'],
  'plan-purchase': ['free', 'More', 'Plans', 'Get Pro with PayPal'],
  'plan-cancellation': ['business', 'More', 'Plans', 'Cancel subscription', 'Cancel Business'],
  'item-edit': ['pro', 'Biscuit', 'Edit$', { Name: 'Biscuit the beagle' }, 'Save'],
  'item-deletion': ['pro', 'Film camera', 'Delete item', 'Delete$'],
  'mark-lost': ['pro', 'House keys', 'Mark lost'],
  'mark-found': ['pro', 'Green backpack', 'Mark found'],
  lend: ['pro', 'House keys', 'Lend$', { Borrower: 'Aunt Rosa' }, 'Save'],
  'loan-link': ['pro', 'House keys', 'Lend$', { Borrower: 'Sam' }, 'Save', 'Sam Since', 'Share loan link'],
  'loan-return': ['pro', 'Film camera', 'Return$'],
  'loan-reopening': ['pro', 'Film camera', '.*Leo Martin', 'Return$', 'Reopen loan'],
  'due-date': ['pro', 'Film camera', '.*Leo Martin', 'Due date', '2 weeks', 'Save'],
  'new-template': ['pro', 'More', 'Lending tools', 'Add, Loan templates', { Borrower: 'Sam' }, 'Save'],
  'template-deletion': ['pro', 'More', 'Lending tools', 'Delete the template', 'Delete$'],
  'transfer-request': ['pro', 'House keys', 'Transfer$', { 'Recipient’s email': EMAIL }, 'Next', 'Send transfer request'],
  'transfer-acceptance': ['pro', 'Accept'],
  'transfer-cancellation': ['business', 'City bike', 'Cancel transfer'],
  'thread-block': ['pro', ...THREAD_MENU, 'Block', 'Block'],
  'thread-report': ['pro', ...THREAD_MENU, 'Report', { 'What’s wrong?': 'They asked for my bank details.' }, 'Submit'],
  'support-request': ['free', 'More', 'Support', 'Tag replacement', { 'Your message': 'My tag came off in the wash.' }, 'Send'],
  'support-queue-removal': ['staff', 'More', 'Support queue', 'No reply needed', 'Remove'],
  'report-dismissal': ['staff', 'More', 'Reports', 'Brown wallet', 'Dismiss report', 'Dismiss$'],
  'report-thread-closure': ['staff', 'More', 'Reports', 'Brown wallet', 'Close conversation', 'Close it'],
  'org-form': ['business', ...SETTINGS, 'Name', { Name: 'Acme Roofing' }, 'Save'],
  'org-handover': ['business', ...SETTINGS, 'Hand over', '.*Carla Diaz', 'Hand over$', 'Make Owner'],
  'org-deletion': ['business', ...SETTINGS, 'Delete organization', { 'Type DELETE to confirm': 'DELETE' }, 'Delete forever'],
  'org-leaving': ['member', ...SETTINGS, 'Leave organization', 'Return and leave'],
  'invitation-form': ['business', ...MEMBERS, 'Invite', { Email: EMAIL }, 'Send'],
  'invitation-revocation': ['business', ...MEMBERS, 'Revoke the invitation', 'Revoke$'],
  'member-role': ['business', ...MEMBERS, 'Ben Okafor', 'Role', 'Make Admin'],
  'member-removal': ['business', ...MEMBERS, 'Ben Okafor', 'Remove from', 'Return and remove'],
  'site-form': ['admin', ...SITE_MENU, 'Edit site', { Name: 'Van 3' }, 'Save'],
  'site-deletion': ['admin', ...SITE_MENU, 'Edit site', 'Delete site', 'Delete$'],
  'move-items': ['admin', ...SITE_MENU, 'Move items', 'Cordless drill', 'Move 1 item', 'Warehouse'],
  'move-item-in': ['business', 'City bike', 'Move to organization', 'Move$'],
  reassign: ['admin', 'Cordless drill', 'Reassign', 'Priya Nair', 'Save'],
};

for (const [name, [login, ...steps]] of Object.entries(SAVE_PATHS)) {
  test(`${name}: pending and failed`, async ({ seed, openPhone }) => {
    const phone = await openPhone({ user: login ? seed.users[login] : undefined });
    for (const step of steps.slice(0, -1)) {
      await (typeof step === 'string' ? getControl(phone, step).click() : fillFields(phone, step));
    }
    const saveControl = getControl(phone, steps.at(-1) as string);
    await saveControl.click({ trial: true });
    await expect(getSkeletons(phone)).toHaveCount(0);
    if (await phone.page.getByTestId('confirmation-dialog').isVisible()) {
      await captureScreen(phone.page, `saves/${name}-confirmation`);
    }

    await captureSaveStates(phone, saveControl, name);
  });
}
