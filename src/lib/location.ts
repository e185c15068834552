import type { ScanMetadata } from '@/api/types';

// Five decimal places locate a point to about one metre.
const COORDINATE_DECIMAL_COUNT = 5;

export type ScanLocation = Pick<ScanMetadata, 'address' | 'lat' | 'lng'>;

/** Returns the address, else the coordinates, or null if the scan has no location. */
export function formatLocation({ address, lat = null, lng = null }: ScanLocation): string | null {
  if (address) {
    return address;
  }
  if (lat === null || lng === null) {
    return null;
  }
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}
