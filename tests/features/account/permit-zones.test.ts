import { parseZones, validateZones } from '@/features/account/lib/permit-zones';

it.each([
  [' s ', ['S']],
  ['Zone 143', ['143']],
  ['a, zone b,', ['A', 'B']],
  ['zones a and b', ['A', 'B']],
  ['1/2 & 3', ['1', '2', '3']],
  ['Grand', ['GRAND']],
])('reads "%s" as %j', (text, expected) => {
  expect(parseZones(text)).toEqual(expected);
});

it('refuses a zone over 20 characters', () => {
  expect(validateZones(['A'.repeat(21)])).toBe('A zone can have up to 20 characters.');
});

it('refuses more than 20 zones', () => {
  const zones = Array.from({ length: 21 }, (_, index) => String(index));

  expect(validateZones(zones)).toBe('You can save up to 20 permits.');
});
