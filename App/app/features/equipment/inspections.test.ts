import { describeInspection } from './describeInspection';
import { listDueItems } from './listDueItems';

const buildItem = (nextInspection) => ({ equipmentRecord: { nextInspection } });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-01T12:00') }));

test.each([
  ['2027-04-26', '5 days overdue', 'Have it checked before it’s used.'],
  ['2027-05-01', 'due today', 'Have it checked today.'],
  ['2027-05-02', 'due tomorrow', 'Have it checked by Sunday 2 May.'],
  ['2027-05-31', 'due in 30 days', 'Have it checked by Monday 31 May.'],
])('describes an inspection on %s as %s', (date, summary, advice) => {
  expect(describeInspection(date)).toMatchObject({ summary, advice });
});

test('has no warning for an inspection in 31 days', () => {
  expect(describeInspection('2027-06-01')).toBeNull();
});

test('lists the items that are due within 30 days, earliest first', () => {
  const items = ['2027-05-31', '2027-06-01', null, '2027-04-30'].map(buildItem);

  const dayCounts = listDueItems(items).map((item) => item.daysUntilInspection);

  expect(dayCounts).toEqual([-1, 30]);
});
