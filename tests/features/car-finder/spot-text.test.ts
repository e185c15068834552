import {
  describeParkedTime,
  describeSpotDeadline,
  formatWalkingTime,
} from '@/features/car-finder/lib/spot-text';
import { buildSide } from '@dev/in-memory-api/builders';
import { CANNED_SCAN_TIME, getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';

const now = new Date(CANNED_SCAN_TIME);

it('dates a spot from another day', () => {
  expect(describeParkedTime(getCannedTime(9, -1), now, true)).toBe('Parked at 09:00 yesterday');
});

it('counts the time parked in clock minutes', () => {
  expect(describeParkedTime('2027-01-12T14:42:30-05:00', now, true)).toBe(
    'Parked at 14:42 · 18 min ago',
  );
});

it.each([
  [10, '1 min'],
  [320, '4 min'],
  [5600, '1 h 10 m'],
])('estimates a walk of %i metres as "%s"', (meters, expected) => {
  expect(formatWalkingTime(meters)).toBe(expected);
});

it('names the day of a later deadline', () => {
  expect(describeSpotDeadline(READINGS.streetCleaning.sides[0], now, true)).toMatchObject({
    value: '07:59',
    label: 'move by tomorrow',
  });
});

it('says that a deadline has passed', () => {
  const later = new Date(getCannedTime(18));

  expect(describeSpotDeadline(READINGS.twoHourLimit.sides[0], later, true)).toEqual({
    value: '17:00',
    label: 'deadline passed',
    color: 'danger',
  });
});

it('gives no deadline for a side without a sign', () => {
  expect(describeSpotDeadline(null, now, true).value).toBe('No sign');
});

it('omits the deadline if none is posted', () => {
  expect(describeSpotDeadline(buildSide({}), now, true)).toBeNull();
});
