import type { ScanSide } from '@/api/types';
import { summarizeVerdict } from '@/features/verdict/lib/verdict-summary';
import { buildReading, buildSide } from '@dev/in-memory-api/builders';
import { CANNED_SCAN_TIME, getCannedTime } from '@dev/in-memory-api/canned-week';

const TWO_HOURS = {
  verdict: 'yes_limited',
  parkUntil: getCannedTime(17),
  moveReason: 'time_limit',
};
const EXTENDED_LIMIT = {
  ...TWO_HOURS,
  extendedParkUntil: getCannedTime(10, 1),
  extendedMoveReason: 'time_limit',
};
const RUNNING_METER = {
  verdict: 'yes_limited',
  parkUntil: getCannedTime(18),
  moveReason: 'meter_ends',
  extendedParkUntil: getCannedTime(9, 1),
  extendedMoveReason: 'meter_starts',
  isPaymentRequired: true,
};
const STREET_CLEANING_NOW = {
  verdict: 'no',
  moveReason: 'street_cleaning',
  allowedFrom: getCannedTime(16),
};

function summarizeSide(
  overrides: Partial<ScanSide>,
  now = CANNED_SCAN_TIME,
  uses24HourClock = true,
) {
  const scan = { ...buildReading({ sides: [buildSide(overrides)] }), takenAt: CANNED_SCAN_TIME };
  const summary = summarizeVerdict(scan, 'both', new Date(now), uses24HourClock);
  return { ...summary, sentence: [summary.headline, summary.suffix].join(' ').trim() };
}

describe('a limited stay', () => {
  it('gives the deadline and the time left', () => {
    expect(summarizeSide(TWO_HOURS, '2027-01-12T14:50:00-05:00').sentence).toBe(
      'Park until 17:00 (2 h 10 m)',
    );
  });

  it('gives the full limit in the minute of the scan', () => {
    expect(summarizeSide(TWO_HOURS, '2027-01-12T15:00:20-05:00').suffix).toBe('(2 h)');
  });

  it('follows a 12-hour clock', () => {
    expect(summarizeSide(TWO_HOURS, CANNED_SCAN_TIME, false).headline).toBe(
      'Park until 5:00\u00A0PM',
    );
  });

  it('names the prohibition that ends it', () => {
    const side = { ...TWO_HOURS, moveReason: 'no_parking', allowedFrom: getCannedTime(18) };

    expect(summarizeSide(side).details).toEqual(['Then no parking until 18:00']);
  });

  it('names the permit zone', () => {
    const side = { ...TWO_HOURS, requiredPermitZones: ['S'] };

    expect(summarizeSide(side).details).toContain('Permit zone S only');
  });

  it('names a condition that the user has to check', () => {
    const side = { verdict: 'yes_limited', conditions: ['Snow emergency'] };

    expect(summarizeSide(side).details).toEqual(['Check first: Snow emergency']);
  });

  it('says that a running meter needs payment', () => {
    expect(summarizeSide(RUNNING_METER).details).toContain('Payment required');
  });

  it('has payment as the headline at a meter without an end', () => {
    const side = { verdict: 'yes_limited', isPaymentRequired: true };

    expect(summarizeSide(side).headline).toBe('Pay to park');
  });

  it('stops asking for payment after the meter ends', () => {
    expect(summarizeSide(RUNNING_METER, getCannedTime(19)).details).not.toContain(
      'Payment required',
    );
  });
});

describe('an extended deadline', () => {
  it('is the second line', () => {
    expect(summarizeSide(EXTENDED_LIMIT)).toMatchObject({
      headline: 'Park until 17:00',
      details: ['The limit lifts by then, so you can stay until 10:00 tomorrow'],
    });
  });

  it('becomes the headline after the first deadline', () => {
    expect(summarizeSide(EXTENDED_LIMIT, getCannedTime(18)).headline).toBe(
      'Park until 10:00 tomorrow',
    );
  });

  it('expires the verdict when it passes', () => {
    expect(summarizeSide(EXTENDED_LIMIT, getCannedTime(10, 1)).status).toBe('expired');
  });
});

describe('a YES', () => {
  it.each([
    ['street_cleaning', getCannedTime(8, 1), 'Move by 07:59 tomorrow for street cleaning'],
    ['street_cleaning', getCannedTime(20), 'Move by 19:59 for street cleaning'],
    ['meter_starts', getCannedTime(9, 1), 'Pay or move by 08:59 tomorrow'],
    ['no_stopping', getCannedTime(7, 3), 'Move by 06:59 Fri'],
    ['no_parking', getCannedTime(0, 1), 'Move by 23:59'],
    ['time_limit', getCannedTime(18), 'Park until 18:00 (3 h)'],
  ])('words %s at %s as "%s"', (moveReason, parkUntil, expected) => {
    expect(summarizeSide({ moveReason, parkUntil }).sentence).toBe(expected);
  });

  it('says that no limit is posted', () => {
    expect(summarizeSide({}).sentence).toBe(
      'No limit posted for the next 7 days. City rules may still apply.',
    );
  });

  it('counts the 7 days without a limit from the scan', () => {
    expect(summarizeSide({}, getCannedTime(12, 3)).sentence).toBe(
      'No limit posted up to 15:00 Tue. City rules may still apply.',
    );
  });

  it('expires after 7 days even without a deadline', () => {
    expect(summarizeSide({}, getCannedTime(15, 7)).status).toBe('expired');
  });
});

describe('a NO', () => {
  it('says from when parking is allowed', () => {
    expect(summarizeSide(STREET_CLEANING_NOW)).toMatchObject({
      headline: 'Street cleaning',
      details: ['Allowed from 16:00'],
    });
  });

  it('does not turn into permission after the prohibition ends', () => {
    expect(summarizeSide(STREET_CLEANING_NOW, getCannedTime(17))).toMatchObject({
      status: 'no',
      details: ['Out of date: scan again before you park'],
    });
  });

  it('names the permit zone', () => {
    const side = { verdict: 'no', moveReason: 'permit_only', requiredPermitZones: ['S'] };

    expect(summarizeSide(side).headline).toBe('Permit zone S only');
  });
});
