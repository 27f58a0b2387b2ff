import { expect, test } from '../support/fixtures.ts';
import { captureMenu } from './captureScreen.ts';
import { createLongNameFixture } from './createLongNameFixture.ts';
import { getControl, getSkeletons, pressControls, type ScreenPath } from './screenPaths.ts';

/** The last control of each path opens a menu. */
const MENU_PATHS: Record<string, ScreenPath> = {
  'item-owner': ['business', 'Personal'],
  photo: ['pro', 'Biscuit', 'Edit$', 'Change photo'],
  'item-site': ['admin', 'Cordless drill', 'Edit$', 'Site'],
  'loan-templates': ['pro', 'House keys', 'Lend$', 'Use a loan template'],
  'lending-scope': ['business', 'More', 'Lending tools', 'Personal'],
  'member-role': ['business', 'Organization', 'Members', 'Ben Okafor', 'Role'],
  'activity-user': ['admin', 'Organization', 'Activity', 'Everyone'],
  'audit-site': ['admin', 'Organization', 'Audits', 'All sites'],
  'paper-size': ['admin', 'Organization', 'Print', 'A4 paper'],
};

for (const [name, [login, ...controls]] of Object.entries(MENU_PATHS)) {
  test(`${name} menu`, async ({ seed, openPhone }) => {
    const phone = await openPhone({ user: seed.users[login] });
    await pressControls(phone, controls.slice(0, -1));
    const menuControl = getControl(phone, String(controls.at(-1)));
    await menuControl.waitFor();
    await expect(getSkeletons(phone)).toHaveCount(0);
    await captureMenu(phone, () => menuControl.click(), `menus/${name}`);
  });
}

test('menus with long options', async ({ server, openPhone }) => {
  const { member, item } = await createLongNameFixture(server);
  const phone = await openPhone({ user: member });
  await phone.getText(item.name).waitFor();
  await captureMenu(phone, () => phone.getButton('All sites').click(), 'menus/site-long-names');
  await captureMenu(phone, () => phone.getButton('Holder').click(), 'menus/holder-long-names');
});
