import { useEffect } from 'react';

import { usePermission } from '@/hooks/use-permission';
import type { ScanLocation } from '@/lib/location';
import { useServices } from '@/services';

/** Returns a function that locates a scan. The location service limits how long that can take. */
export function useScanLocation(isCameraActive: boolean): () => Promise<ScanLocation> {
  const { location } = useServices();
  const isGranted = usePermission('location').status === 'granted';

  // The watch keeps the GPS receiver running, so that a recent fix exists at the shutter press.
  useEffect(() => {
    if (isCameraActive && isGranted) {
      return location.watchPosition(() => undefined);
    }
  }, [isCameraActive, isGranted, location]);

  return async function getLocation() {
    const position = await location.getPosition();
    if (position === null) {
      return {};
    }
    const address = await location.getAddress(position);
    return { lat: position.latitude, lng: position.longitude, address };
  };
}
