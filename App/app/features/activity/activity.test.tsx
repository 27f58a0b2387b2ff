import { screen } from '@testing-library/react-native';

import { activityPageSchema } from '@tapsake/data/activity/schemas';

import { buildItem } from '../../../testing/builders';
import { pressButton } from '../../../testing/interactions';
import {
  MEMBER,
  openOrgScreen,
  ORG,
  ORG_PATH,
  stubMembers,
  waitForRequest,
} from '../../../testing/orgStubs';
import { setUpApp } from '../../../testing/setUpApp';

const app = setUpApp();

const ACTIVITY_PATH = `${ORG_PATH}/activity`;

beforeEach(() => {
  const activity = {
    id: 1,
    orgId: ORG.id,
    userId: MEMBER.id,
    userName: 'Ben',
    action: 'checkout.created',
    description: 'checked out Saw',
    itemId: null,
    at: '2026-05-01T08:00:00.000Z',
  };
  stubMembers(app, MEMBER);
  app.api.setResponse('GET', ACTIVITY_PATH, {
    schema: activityPageSchema,
    body: { activities: [activity], nextCursor: null },
  });
});

test('offers a Member no filter by user', async () => {
  await openOrgScreen(app, 'ActivityLog', { role: 'member' });

  expect(await screen.findByText('Ben checked out Saw')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Everyone' })).toBeNull();
});

test('keeps the user filter when an item is chosen', async () => {
  const drill = buildItem({ name: 'Drill' });
  app.stubItems(drill);
  await openOrgScreen(app, 'ActivityLog', { userId: MEMBER.id });

  await pressButton('All items');
  await pressButton(/Drill/);

  await waitForRequest(app, 'GET', ACTIVITY_PATH, {
    query: { userId: MEMBER.id, itemId: drill.id },
  });
});
