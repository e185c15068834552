import { getRuleStatus } from '@/features/verdict/lib/rule-status';
import { buildRule } from '@dev/in-memory-api/builders';
import { CANNED_SCAN_TIME, getCannedTime } from '@dev/in-memory-api/canned-week';

const scan = { takenAt: CANNED_SCAN_TIME };
const UPCOMING = { activeNow: false, nextStart: getCannedTime(16) };

it.each([
  ['an active rule', 'Now', {}],
  ['an upcoming rule', 'In 1 h', UPCOMING],
  ['a rule that does not start within 7 days', 'Not now', { activeNow: false }],
  ['a rule from which a permit exempts', 'Exempt', { isExempt: true }],
  ['a conditional rule', 'Check', { condition: 'Snow emergency' }],
])('labels %s "%s" right after the scan', (_, expected, overrides) => {
  expect(getRuleStatus(buildRule(overrides), scan, new Date(CANNED_SCAN_TIME)).label).toBe(
    expected,
  );
});

it.each([
  ['a rule that was active', 'At scan', {}],
  ['a rule that has started since', 'After scan', UPCOMING],
])('labels %s "%s" hours later', (_, expected, overrides) => {
  expect(getRuleStatus(buildRule(overrides), scan, new Date(getCannedTime(20))).label).toBe(
    expected,
  );
});
