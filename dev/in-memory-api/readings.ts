import { buildReading, buildRule, buildSide } from './builders';
import { buildSchedule, type DayPlan, getCannedTime } from './canned-week';

const SUNDAY = 0;
const TUESDAY = 2;
const WEDNESDAY = 3;
const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

// The panels' positions in the preview's sample photos of two stacked signs.
const UPPER_BOX = { x: 0.33, y: 0.25, width: 0.34, height: 0.22 };
const LOWER_BOX = { x: 0.33, y: 0.475, width: 0.34, height: 0.22 };

const FREE_DAY: DayPlan = [[0, 'free']];
const LIMITED_DAY: DayPlan = [...FREE_DAY, [8, 'limited'], [18, 'free']];

const twoHourRule = buildRule({
  kind: 'time_limit',
  days: MONDAY_TO_SATURDAY,
  startTime: '08:00',
  endTime: '18:00',
  maxMinutes: 120,
  rawText: '2 HR PARKING 8AM – 6PM MON – SAT',
});

const twoHourLimit = buildReading({
  rules: [twoHourRule],
  sides: [
    buildSide({
      verdict: 'yes_limited',
      parkUntil: getCannedTime(17),
      moveReason: 'time_limit',
      schedule: buildSchedule(120, LIMITED_DAY, { [SUNDAY]: FREE_DAY }),
    }),
  ],
});

const stackedSigns = buildReading({
  rules: [
    buildRule({
      days: [TUESDAY],
      startTime: '16:00',
      endTime: '18:00',
      rawText: 'NO PARKING 4PM – 6PM TUESDAY',
      box: UPPER_BOX,
      activeNow: false,
      nextStart: getCannedTime(16),
    }),
    { ...twoHourRule, box: LOWER_BOX },
  ],
  sides: [
    buildSide({
      verdict: 'yes_limited',
      parkUntil: getCannedTime(16),
      moveReason: 'no_parking',
      allowedFrom: getCannedTime(18),
      schedule: buildSchedule(120, LIMITED_DAY, {
        [SUNDAY]: FREE_DAY,
        [TUESDAY]: [...FREE_DAY, [8, 'limited'], [16, 'prohibited'], [18, 'free']],
      }),
    }),
  ],
});

const twoSides = buildReading({
  rules: [
    buildRule({
      kind: 'no_stopping',
      side: 'left',
      rawText: 'NO STOPPING ANY TIME',
      box: UPPER_BOX,
    }),
    buildRule({
      kind: 'time_limit',
      side: 'right',
      maxMinutes: 60,
      rawText: '1 HR PARKING',
      box: LOWER_BOX,
    }),
  ],
  sides: [
    buildSide({
      side: 'left',
      verdict: 'no',
      moveReason: 'no_stopping',
      schedule: buildSchedule(null, [[0, 'prohibited']]),
    }),
    buildSide({
      side: 'right',
      verdict: 'yes_limited',
      parkUntil: getCannedTime(16),
      moveReason: 'time_limit',
      schedule: buildSchedule(60, [[0, 'limited']]),
    }),
  ],
});

const meter = buildReading({
  rules: [
    buildRule({
      kind: 'meter',
      days: MONDAY_TO_SATURDAY,
      startTime: '09:00',
      endTime: '18:00',
      rawText: 'METERED PARKING 9AM – 6PM MON – SAT',
    }),
  ],
  sides: [
    buildSide({
      verdict: 'yes_limited',
      parkUntil: getCannedTime(18),
      moveReason: 'meter_ends',
      extendedParkUntil: getCannedTime(9, 1),
      extendedMoveReason: 'meter_starts',
      isPaymentRequired: true,
      schedule: buildSchedule(null, [...FREE_DAY, [9, 'paid'], [18, 'free']], {
        [SUNDAY]: FREE_DAY,
      }),
    }),
  ],
});

const streetCleaning = buildReading({
  rules: [
    buildRule({
      kind: 'street_cleaning',
      days: [WEDNESDAY],
      startTime: '08:00',
      endTime: '10:00',
      rawText: 'NO PARKING 8AM – 10AM WEDNESDAY STREET CLEANING',
      activeNow: false,
      nextStart: getCannedTime(8, 1),
    }),
  ],
  sides: [
    buildSide({
      parkUntil: getCannedTime(8, 1),
      moveReason: 'street_cleaning',
      allowedFrom: getCannedTime(10, 1),
      schedule: buildSchedule(null, FREE_DAY, {
        [WEDNESDAY]: [...FREE_DAY, [8, 'prohibited'], [10, 'free']],
      }),
    }),
  ],
});

const noSign = buildReading({ status: 'failed', failureReason: 'unreadable', confidence: 0 });

/** What the server answers for each of the preview's sample photos at `CANNED_SCAN_TIME`. */
export const READINGS = { twoHourLimit, stackedSigns, twoSides, meter, streetCleaning, noSign };
