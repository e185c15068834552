import {
  formatRuleTitle,
  formatRuleWindow,
  listRuleExceptions,
  quoteSignText,
} from '@/features/verdict/lib/rule-text';
import { buildRule } from '@dev/in-memory-api/builders';

it.each([
  ['No stopping', { kind: 'no_stopping' }],
  ['2 hour parking', { kind: 'time_limit', maxMinutes: 120 }],
  ['Paid parking, 90 minute limit', { kind: 'meter', maxMinutes: 90 }],
  ['Permit zone S or T only', { kind: 'permit', permitZone: 'S, T' }],
  ['Permit holders only', { kind: 'permit' }],
  ['1 hour parking without a permit', { kind: 'permit', permitZone: 'S', maxMinutes: 60 }],
])('titles a rule "%s"', (expected, overrides) => {
  expect(formatRuleTitle(buildRule(overrides))).toBe(expected);
});

it.each([
  ['Any time', {}],
  ['22:00–06:00', { startTime: '22:00', endTime: '06:00' }],
  ['18:00–00:00', { startTime: '18:00', endTime: '24:00' }],
  ['Mon–Fri 08:00–18:00', { days: [1, 2, 3, 4, 5], startTime: '08:00', endTime: '18:00' }],
  ['Mon, Wed–Fri', { days: [1, 3, 4, 5] }],
  ['Sat, Sun & holidays', { days: [0, 6], includesHolidays: true }],
  ['1st & 3rd Tue', { days: [2], weeksOfMonth: [1, 3] }],
  ['Last Fri', { days: [5], weeksOfMonth: [-1] }],
  ['Odd dates', { daysOfMonth: Array.from({ length: 16 }, (_, index) => 2 * index + 1) }],
  ['1st, 15th of the month', { daysOfMonth: [1, 15] }],
  ['1st–15th of the month', { daysOfMonth: Array.from({ length: 15 }, (_, index) => index + 1) }],
  ['1 Dec–29 Feb', { startDate: '12-01', endDate: '02-29' }],
  ['14 Jan 2027', { startDate: '2027-01-14', endDate: '2027-01-14' }],
  ['Snow emergency', { condition: 'Snow emergency' }],
])('words a window as "%s"', (expected, overrides) => {
  expect(formatRuleWindow(buildRule(overrides), true)).toBe(expected);
});

it('does not mention holidays for a rule that applies every day', () => {
  expect(formatRuleWindow(buildRule({ includesHolidays: true }), true)).toBe('Any time');
});

it('lists the exempt zone with the other exceptions', () => {
  const rule = buildRule({ permitZone: 'S', exceptions: ['Except holidays'] });

  expect(listRuleExceptions(rule)).toEqual(['Except permit zone S', 'Except holidays']);
});

it('quotes the lines of a sign as one line', () => {
  expect(quoteSignText('NO\nPARKING ')).toBe('“NO PARKING”');
});
