import { randomUUID } from 'node:crypto';

import type { OrgSummary } from '@tapsake/data/orgs/schemas';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan } from '@tapsake/dev/testing/orgHelpers';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureSaveStates } from './captureSaveStates.ts';
import { captureMenu, captureScreen, captureWithText } from './captureScreen.ts';
import { createLongNameFixture } from './createLongNameFixture.ts';

test('tab and settings of the Owner', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.business });
  await phone.openTab('Organization');
  await captureWithText(phone, 'Checked out', 'orgs/home');

  await phone.getButton('Organization settings').click();
  await captureWithText(phone, 'Your role', 'orgs/settings');

  await phone.getButton('Delete organization').click();
  await captureWithText(phone, 'Delete forever', 'orgs/deletion');

  await phone.getButton('Cancel').click();
  await phone.getButton('Hand over organization').click();
  await phone.page.getByRole('radio', { name: 'Carla Diaz' }).click();
  await captureWithText(phone, 'New Owner', 'orgs/handover');

  await phone.getButton('Hand over').click();
  await phone.getButton('Make Owner').click();
  await captureWithText(phone, 'Hand over anyway', 'orgs/handover-plan-limit');
});

test('tab of a Member', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.member });
  await phone.openTab('Organization');
  await captureWithText(phone, '1 in progress', 'orgs/home-member');

  await captureMenu(phone, () => phone.getButton('Example Builders').click(), 'orgs/switcher');
});

test('without an organization', async ({ server, openPhone }) => {
  const user = await createUserFixture(server, { email: 'noor@example.com' });
  const phone = await openPhone({ user });
  await phone.openTab('Organization');
  await captureWithText(phone, 'Upgrade to Business', 'orgs/introduction');

  const org = await createOrgFixture(server);
  const invitation = { id: randomUUID(), email: user.email, role: 'member' };
  await org.owner.client.post(`/api/orgs/${org.id}/invitations`, invitation);
  await phone.restartApp();
  await captureWithText(phone, 'Join Example Builders?', 'orgs/invitation-card');
  await captureSaveStates(phone, phone.getButton('Accept'), 'invitation-acceptance');

  await server.pool.query('UPDATE users SET email_verified_at = NULL WHERE id = $1', [user.id]);
  await phone.restartApp();
  await phone.openTab('Organization');
  await captureWithText(phone, 'You have an invitation', 'orgs/invitation-unverified');
});

test('a new organization', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUserFixture(server, { plan: 'business' }) });
  await phone.openTab('Organization');
  await phone.getButton('Create organization').click();
  await phone.getButton('Create').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone.page, 'orgs/form-field-error');

  await phone.getButton(/^Time zone/).click();
  await fillFields(phone, { Name: 'Acme Roofing', 'Time zone': 'lo' });
  await captureWithText(phone, 'Los Angeles', 'orgs/form');

  await phone.getButton('Create').click();
  await phone.getButton('Organization settings').click();
  await phone.getButton('Hand over organization').click();
  await captureWithText(phone, 'You’re the only member', 'orgs/handover-empty');
});

test('a lapsed organization with a long name', async ({ server, openPhone }) => {
  const { org, owner } = await createLongNameFixture(server);
  await lapseOrgPlan(server, org);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Organization');
  await captureWithText(phone, '1 person', 'orgs/lapsed');

  await phone.getButton('Organization settings').click();
  await captureWithText(phone, 'Ended', 'orgs/settings-lapsed');
});

test('moving a personal item in', async ({ server, openPhone }) => {
  const { owner } = await createOrgFixture(server);
  await createItemFixture(server, { owner, name: 'Mitre saw', category: 'Tool' });
  const phone = await openPhone({ user: owner });
  await phone.getButton(/^Mitre saw/).click();
  await phone.getButton('Move to organization').click();
  await captureWithText(phone, 'No site', 'orgs/move-item-in');
});

test('four-digit counts', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.business });
  await phone.page.route('**/summary', async (route) => {
    const response = await route.fetch();
    const summary = (await response.json()) as OrgSummary;
    const counts = { itemCount: 9_840, checkedOutCount: 4_206, lostCount: 1_038 };
    await route.fulfill({ response, json: { ...summary, ...counts } });
  });
  await phone.openTab('Organization');
  await captureWithText(phone, '9,840', 'orgs/home-large-counts');
});
