import { randomUUID } from 'node:crypto';

import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan } from '@tapsake/dev/testing/orgHelpers';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/Phone.ts';
import { captureScreen } from './captureScreen.ts';

async function captureAfterText(phone: Phone, expectedText: string | RegExp, name: string) {
  await expect(phone.getText(expectedText).first()).toBeVisible();
  await captureScreen(phone.page, `orgs/${name}`);
}

test('tab and settings of the Owner', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.business });
  await phone.openTab('Organization');
  await captureAfterText(phone, 'Checked out', 'home');

  await phone.getButton('Organization settings').click();
  await captureAfterText(phone, 'Your role', 'settings');

  await phone.getButton('Hand over organization').click();
  await phone.page.getByRole('radio', { name: 'Carla Diaz' }).click();
  await captureAfterText(phone, 'New Owner', 'handover');

  await phone.getButton('Cancel').click();
  await phone.getButton('Delete organization').click();
  await captureAfterText(phone, 'Delete forever', 'deletion');

  await phone.getButton('Cancel').click();
  await phone.getButton(/^Name/).click();
  await phone.getButton(/^Time zone/).click();
  await phone.page.getByRole('textbox', { name: 'Time zone' }).fill('lon');
  await captureAfterText(phone, 'London', 'form');
});

test('members', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.business });
  await phone.openTab('Organization');
  await phone.getButton(/^Members/).click();
  await captureAfterText(phone, 'dana@example.com', 'members');

  await phone.getButton('Invite').click();
  await captureAfterText(phone, 'Send', 'invitation-form');

  await phone.getButton('Cancel').click();
  await phone.getButton(/^Ben Okafor/).click();
  await captureAfterText(phone, 'Role', 'member');

  await phone.getButton('Remove from organization').click();
  await captureAfterText(phone, 'Carla Diaz', 'member-removal');
});

test('sites', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await phone.openTab('Organization');
  await phone.getButton(/^Sites/).click();
  await captureAfterText(phone, 'Van 2', 'sites');

  await phone.getButton('Actions for Van 2').click();
  await phone.getButton('Edit site').click();
  await captureAfterText(phone, 'Delete site', 'site-form');

  await phone.getButton('Cancel').click();
  await phone.getButton('Actions for Van 2').click();
  await phone.getButton('Move items').click();
  await phone.page.getByRole('checkbox').first().click();
  await captureAfterText(phone, 'Move 1 item to…', 'move-items');
});

test('activity', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.admin });
  await phone.openTab('Organization');
  await phone.getButton('Activity').click();

  await captureAfterText(phone, /checked out Cordless drill/, 'activity');
});

test('empty activity, offline', async ({ server, openPhone }) => {
  const { owner } = await createOrgFixture(server);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Organization');
  await phone.getButton('Activity').click();
  await expect(phone.getText('No activity yet')).toBeVisible();
  await phone.updateSettings({ network: 'offline' });

  await captureAfterText(phone, 'Offline', 'activity-empty-offline');
});

test('without an organization', async ({ server, openPhone }) => {
  const user = await createUserFixture(server, { email: 'noor@example.com' });
  const phone = await openPhone({ user });
  await phone.openTab('Organization');
  await captureAfterText(phone, 'Upgrade to Business', 'introduction');

  const org = await createOrgFixture(server);
  const invitation = { id: randomUUID(), email: user.email, role: 'member' };
  await org.owner.client.post(`/api/orgs/${org.id}/invitations`, invitation);
  await phone.restartApp();
  await captureAfterText(phone, 'Join Example Builders?', 'invitation-card');
});

test('a lapsed, empty organization with a long name', async ({ server, openPhone }) => {
  const name =
    'Northern Highlands Scaffolding, Roofing and General Contracting Cooperative Limited';
  const org = await createOrgFixture(server, { name });
  await lapseOrgPlan(server, org);
  const phone = await openPhone({ user: org.owner });
  await phone.openTab('Organization');
  await captureAfterText(phone, 'Checked out', 'lapsed');

  await phone.getButton(/^Sites/).click();
  await captureAfterText(phone, 'No sites yet', 'sites-empty');
});

test('moving a personal item in', async ({ server, openPhone }) => {
  const { owner } = await createOrgFixture(server);
  await createItemFixture(server, { owner, name: 'Mitre saw', category: 'Tool' });
  const phone = await openPhone({ user: owner });
  await phone.getButton(/^Mitre saw/).click();
  await phone.getButton('Move to organization').click();

  await captureAfterText(phone, 'No site', 'move-item-in');
});
