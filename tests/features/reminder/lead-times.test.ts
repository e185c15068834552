import { isLeadTimeAvailable, listLeadTimes } from '@/features/reminder/lib/lead-times';
import { buildSchedule, getCannedTime } from '@dev/in-memory-api/canned-week';

const FREE_WEEK = buildSchedule(null, [[0, 'free']]);

function findEveningBefore(deadline: string, schedule = FREE_WEEK) {
  return listLeadTimes(deadline, schedule).find(({ id }) => id === 'evening_before');
}

it('offers 5, 10, 15 and 30 minutes', () => {
  expect(listLeadTimes(getCannedTime(17), FREE_WEEK).map(({ id }) => id)).toEqual([5, 10, 15, 30]);
});

it.each([
  ['16:59:00', true],
  ['16:59:01', false],
])('treats a 17:00 alert at %s as available: %s', (time, expected) => {
  const now = new Date(`2027-01-12T${time}-05:00`);

  expect(isLeadTimeAvailable({ fireAt: getCannedTime(17) }, now)).toBe(expected);
});

it.each([
  [0, 240],
  [9, 780],
])('offers the evening before a deadline at hour %i', (hour, minutes) => {
  expect(findEveningBefore(getCannedTime(hour, 1))).toMatchObject({
    minutes,
    fireAt: getCannedTime(20),
  });
});

it('does not offer the evening before a deadline after 09:00', () => {
  expect(findEveningBefore('2027-01-13T09:01:00-05:00')).toBeUndefined();
});

it('offers the evening before a deadline on the seventh day', () => {
  expect(findEveningBefore(getCannedTime(8, 7)).fireAt).toBe(getCannedTime(20, 6));
});

it('keeps the evening at 20:00 across a daylight-saving change', () => {
  const schedule = [{ end: '2027-03-14T00:00:00-05:00' }];

  expect(findEveningBefore('2027-03-14T08:00:00-04:00', schedule)).toMatchObject({
    minutes: 11 * 60,
    fireAt: '2027-03-13T20:00:00-05:00',
  });
});
