import { formatDistance, measureDistance } from '@/features/car-finder/lib/distance';

it('measures the distance between two cities', () => {
  const london = { latitude: 51.5074, longitude: -0.1278 };
  const paris = { latitude: 48.8566, longitude: 2.3522 };

  expect(measureDistance(london, paris) / 1000).toBeCloseTo(343.6, 0);
});

it.each([
  [318, '320 m'],
  [996, '1.0 km'],
  [25_400, '25 km'],
])('formats %i metres in metric units as "%s"', (meters, expected) => {
  expect(formatDistance(meters, true)).toBe(expected);
});

it.each([
  [100, '330 ft'],
  [800, '0.5 mi'],
])('formats %i metres in imperial units as "%s"', (meters, expected) => {
  expect(formatDistance(meters, false)).toBe(expected);
});
