import { formatDay, formatDuration, formatTime, formatTimeAndDay, MINUTE_MS } from '@/lib/time';

// Already Wednesday in UTC.
const TUESDAY_EVENING = new Date('2027-01-12T22:00:00-05:00');

describe('formatTime', () => {
  it('uses the timestamp’s own offset', () => {
    expect(formatTime('2027-01-12T17:00:00+11:00', true)).toBe('17:00');
  });

  it('follows the 12-hour setting', () => {
    expect(formatTime('2027-01-12T17:05:00-05:00', false)).toBe('5:05\u00A0PM');
  });
});

describe('formatTimeAndDay', () => {
  it.each([
    ['2027-01-12T23:59:00-05:00', '23:59'],
    ['2027-01-13T00:00:00-05:00', '00:00 tomorrow'],
    ['2027-01-11T23:00:00-05:00', '23:00 yesterday'],
    ['2027-01-18T08:00:00-05:00', '08:00 Mon'],
    ['2027-01-19T08:00:00-05:00', '08:00 Tue 19 Jan'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatTimeAndDay(timestamp, TUESDAY_EVENING, true)).toBe(expected);
  });

  it.each([
    ['2027-11-07T08:00:00-05:00', '2027-11-07T00:30:00-04:00', '08:00'],
    ['2027-03-14T08:00:00-04:00', '2027-03-13T23:30:00-05:00', '08:00 tomorrow'],
  ])('names the day of %s at %s, before a daylight-saving change', (timestamp, now, expected) => {
    expect(formatTimeAndDay(timestamp, new Date(now), true)).toBe(expected);
  });

  it('counts days in the timestamp’s offset if the phone is in another time zone', () => {
    expect(formatTimeAndDay('2027-01-13T17:00:00+11:00', TUESDAY_EVENING, true)).toBe('17:00');
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-12T00:00:00-05:00', 'Today'],
    ['2027-01-11T23:59:00-05:00', 'Yesterday'],
    ['2027-01-05T12:00:00-05:00', 'Tuesday 5 January'],
    ['2026-12-31T23:00:00-05:00', '31 December 2026'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatDay(timestamp, TUESDAY_EVENING)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0.5, 'under 1 m'],
    [42.9, '42 m'],
    [60, '1 h'],
    [130, '2 h 10 m'],
    [24 * 60 + 5, '1 d'],
    [76 * 60 + 30, '3 d 4 h'],
  ])('formats %d minutes as "%s"', (minutes, expected) => {
    expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
  });
});
