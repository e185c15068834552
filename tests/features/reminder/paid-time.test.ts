import { applyPaidTime, createPaidDeadline } from '@/features/reminder/lib/paid-time';
import { listDeadlines } from '@/lib/deadlines';
import { getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';

const [postedDeadline, extension] = listDeadlines(READINGS.meter.sides[0]);

it('never lets paid time pass the posted deadline', () => {
  expect(createPaidDeadline(getCannedTime(19), postedDeadline)).toBe(postedDeadline);
});

it('does not lengthen a verdict for a reminder at the extended deadline', () => {
  expect(applyPaidTime(READINGS.meter, { side: 'both', deadline: extension })).toEqual(
    READINGS.meter,
  );
});
