import type { Coordinates } from '@/services';

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;

/** A GPS fix is accurate to several metres, so short distances are rounded to this many units. */
const SMALL_UNIT_STEP = 10;
const MAX_SMALL_UNIT_COUNT = 1000;
const MAX_FRACTIONAL_LARGE_UNIT_COUNT = 10;

const METRIC_UNITS = {
  small: { symbol: 'm', meters: 1 },
  large: { symbol: 'km', meters: 1000 },
};
const IMPERIAL_UNITS = {
  small: { symbol: 'ft', meters: METERS_PER_FOOT },
  large: { symbol: 'mi', meters: FEET_PER_MILE * METERS_PER_FOOT },
};

/** Returns the great-circle distance in metres, by the haversine formula. */
export function measureDistance(from: Coordinates, to: Coordinates): number {
  const fromLatitude = convertToRadians(from.latitude);
  const toLatitude = convertToRadians(to.latitude);
  const longitudeDelta = convertToRadians(to.longitude - from.longitude);
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** "320 m", "1.2 km", "450 ft" or "12 mi". */
export function formatDistance(meters: number, usesMetricSystem: boolean): string {
  const { small, large } = usesMetricSystem ? METRIC_UNITS : IMPERIAL_UNITS;
  const smallCount = Math.round(meters / small.meters / SMALL_UNIT_STEP) * SMALL_UNIT_STEP;
  if (smallCount < MAX_SMALL_UNIT_COUNT) {
    return `${smallCount} ${small.symbol}`;
  }
  const largeCount = meters / large.meters;
  const decimalCount = largeCount < MAX_FRACTIONAL_LARGE_UNIT_COUNT ? 1 : 0;
  return `${largeCount.toFixed(decimalCount)} ${large.symbol}`;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
