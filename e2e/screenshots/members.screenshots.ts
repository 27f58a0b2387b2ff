import { randomUUID } from 'node:crypto';

import { createMemberFixture } from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan } from '@tapsake/dev/testing/orgHelpers';

import { expect, test } from '../support/fixtures.ts';
import { fillFields } from '../support/forms.ts';
import { captureScreen, captureWithText } from './captureScreen.ts';
import { createLongNameFixture } from './createLongNameFixture.ts';
import { disableAutoDismissal } from './disableAutoDismissal.ts';
import { LONG_USER_NAME } from './longNames.ts';
import { pressControls } from './screenPaths.ts';

test('members', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.business });
  await phone.openTab('Organization');
  await phone.getButton(/^Members/).click();
  await captureWithText(phone, 'dana@example.com', 'members/list');

  await phone.page.getByRole('searchbox').fill('Zoe');
  await captureWithText(phone, 'No results', 'members/list-no-results');

  await phone.getButton('Clear search').click();
  await phone.getButton(/^Ben Okafor/).click();
  await captureWithText(phone, 'Role', 'members/detail');

  await phone.getButton('Remove from organization').click();
  await captureWithText(phone, 'Carla Diaz', 'members/removal');
});

test('invitation', async ({ seed: { users }, openPhone }) => {
  const phone = await openPhone({ user: users.business });
  await phone.openTab('Organization');
  await phone.getButton(/^Members/).click();
  await phone.getButton('Invite').click();
  await captureWithText(phone, 'Send', 'members/invitation');

  await fillFields(phone, { Email: users.member.email });
  await phone.getButton('Send').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone.page, 'members/invitation-field-error');
});

test('long names in a lapsed organization', async ({ server, openPhone }) => {
  const { org, owner, member } = await createLongNameFixture(server);
  await server.pool.query("UPDATE users SET email = 'maximiliana@example.com' WHERE id = $1", [
    member.id,
  ]);
  const email = 'bartholomew.featherstonehaugh@northern-highlands-scaffolding.example.com';
  await owner.client.post(`/api/orgs/${org.id}/invitations`, {
    id: randomUUID(),
    email,
    role: 'admin',
  });
  await lapseOrgPlan(server, org);
  const phone = await openPhone({ user: owner });
  await phone.openTab('Organization');
  await phone.getButton(/^Members/).click();
  await captureWithText(phone, email, 'members/list-long-names');

  await phone.getButton('Invite').click();
  await captureWithText(phone, 'Renew Business', 'members/invitation-plan-limit');

  await phone.getButton('Cancel').click();
  await phone.getButton(/^Maximiliana/).click();
  await captureWithText(phone, 'Role', 'members/detail-long-name');
});

test('settings of a Member', async ({ seed, openPhone }) => {
  const phone = await openPhone({ user: seed.users.member });
  await phone.openTab('Organization');
  await phone.getButton('Organization settings').click();
  await captureWithText(phone, 'Leave organization', 'members/settings');
});

test('confirmations and a toast with long names', async ({ server, openPhone }) => {
  const { org, owner } = await createLongNameFixture(server);
  const member = await createMemberFixture(server, org, { displayName: LONG_USER_NAME });
  const memberPhone = await openPhone({ user: member });
  await pressControls(memberPhone, ['Organization', 'Organization settings', 'Leave organization']);
  await captureWithText(memberPhone, 'Leave', 'members/leave-confirmation');

  const phone = await openPhone({ user: owner });
  await pressControls(phone, ['Organization', 'Members', LONG_USER_NAME, 'Remove from']);
  await captureWithText(phone, 'Remove', 'members/removal-confirmation');

  await disableAutoDismissal(phone.page);
  await phone.getButton('Remove').click();
  await captureWithText(phone, /^Removed /, 'members/removed-toast');
});
