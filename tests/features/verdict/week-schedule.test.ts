import { listScheduleDays } from '@/features/verdict/lib/week-schedule';
import { buildSchedule, CANNED_SCAN_TIME, getCannedTime } from '@dev/in-memory-api/canned-week';

const schedule = buildSchedule(120, [
  [0, 'free'],
  [6, 'limited'],
  [18, 'prohibited'],
]);

function listDays(now = CANNED_SCAN_TIME) {
  return listScheduleDays(schedule, new Date(now), true);
}

it('labels seven days from the day of the scan', () => {
  expect(listDays().map(({ label }) => label)).toEqual([
    'Today',
    'Wed',
    'Thu',
    'Fri',
    'Sat',
    'Sun',
    'Mon',
  ]);
});

it('positions each interval as a fraction of its day', () => {
  expect(listDays()[0].segments).toEqual([
    { restriction: 'free', start: 0, end: 0.25 },
    { restriction: 'limited', start: 0.25, end: 0.75 },
    { restriction: 'prohibited', start: 0.75, end: 1 },
  ]);
});

it('marks the current time, not the time of the scan', () => {
  const positions = listDays(getCannedTime(12, 1)).map(({ nowPosition }) => nowPosition);

  expect(positions).toEqual([null, 0.5, null, null, null, null, null]);
});

it('describes a day in words', () => {
  expect(listDays()[0].description).toBe(
    'Today: Free 00:00 to 06:00, Time limit (2 hour maximum) 06:00 to 18:00, No parking 18:00 to 00:00',
  );
});

it('follows the wall clock on the day of a daylight-saving change', () => {
  const intervals = [
    { start: '2027-03-14T00:00:00-05:00', end: '2027-03-14T12:00:00-04:00' },
    { start: '2027-03-14T12:00:00-04:00', end: '2027-03-15T00:00:00-04:00' },
  ].map((interval) => ({ ...interval, restriction: 'free', maxMinutes: null }));

  expect(listScheduleDays(intervals, new Date(CANNED_SCAN_TIME), true)).toMatchObject([
    { segments: [{ end: 0.5 }, { end: 1 }] },
  ]);
});
