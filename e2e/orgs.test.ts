import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { createHeldItemFixture, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { expect, test } from './support/fixtures.ts';
import { sendInvitation } from './support/forms.ts';

test('a user joins a new organization by invitation', async ({ server, openPhone }) => {
  const owner = await createUserFixture(server, { plan: 'business' });
  const invitedUser = await createUserFixture(server);
  const ownerPhone = await openPhone({ user: owner });
  await ownerPhone.openTab('Organization');
  await ownerPhone.getButton('Create organization').click();
  await ownerPhone.page.getByRole('textbox', { name: 'Name' }).fill('Acme Roofing');
  await ownerPhone.getButton('Create').click();
  await sendInvitation(ownerPhone, invitedUser.email);
  await expect(ownerPhone.getText(invitedUser.email)).toBeVisible();

  const invitedPhone = await openPhone({ user: invitedUser });
  await invitedPhone.getButton('Accept').click();
  await invitedPhone.openTab('Organization');

  await expect(invitedPhone.getButton('Acme Roofing')).toBeVisible();
  await expect(invitedPhone.getText('You’re a Member')).toBeVisible();
});

test('removing a member reassigns their tools', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const member = await createMemberFixture(server, org, { displayName: 'Ben' });
  await createHeldItemFixture(server, org, member);
  const phone = await openPhone({ user: org.owner });
  await phone.openTab('Organization');
  await phone.getButton(/^Members/).click();
  await phone.getButton(/^Ben/).click();

  await phone.getButton('Remove from organization').click();
  await phone.page.getByRole('radio', { name: 'Olivia Owner' }).click();
  await phone.getButton('Reassign and remove').click();

  await phone.getButton(/^Olivia Owner/).click();
  await expect(phone.getButton('Checked out 1 item')).toBeVisible();
});

test('selected items move to another site', async ({ server, openPhone }) => {
  const org = await createOrgFixture(server);
  const site = await createSiteFixture(server, org, { name: 'Yard' });
  await createSiteFixture(server, org, { name: 'Van 2', kind: 'van' });
  await createItemFixture(server, { org, site, name: 'Drill' });
  await createItemFixture(server, { org, site, name: 'Saw' });
  const phone = await openPhone({ user: org.owner });
  await phone.openTab('Organization');
  await phone.getButton(/^Sites/).click();
  await phone.getButton('Actions for Yard').click();
  await phone.getButton('Move items').click();

  await phone.getButton('Select all').click();
  await phone.getButton('Move 2 items to…').click();
  await phone.getButton('Van 2').click();

  await expect(phone.getText('Van · 2 items')).toBeVisible();
  expect(await listActivitySentences(org)).toEqual(['Olivia Owner moved 2 items to Van 2']);
});
