import { useEffect, useRef } from 'react';

import { usePermission } from '@/hooks/use-permission';
import type { ScanLocation } from '@/lib/location';
import { runWithTimeout } from '@/lib/timeout';
import { type Coordinates, useServices } from '@/services';

/** The longest that the position and the address together may delay an upload. */
const LOCATION_TIMEOUT_MS = 2500;

/**
 * Watches the position while the user aims, so that a fix is usually ready at the shutter press.
 * Returns a function that resolves with whatever is known within `LOCATION_TIMEOUT_MS`.
 */
export function useScanLocation(isAiming: boolean): () => Promise<ScanLocation> {
  const { lifecycle, location } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const latestPosition = useRef<Coordinates | null>(null);

  useEffect(() => {
    if (!isAiming || !isGranted) {
      return;
    }
    // The user may have driven elsewhere since the last update.
    const clearPosition = (): void => {
      latestPosition.current = null;
    };
    const unsubscribeFromForeground = lifecycle.subscribeToForeground(clearPosition);
    const stopWatching = location.watchPosition((position) => {
      latestPosition.current = position;
    });
    return () => {
      unsubscribeFromForeground();
      stopWatching();
      clearPosition();
    };
  }, [isAiming, isGranted, lifecycle, location]);

  async function findLocation(signal: AbortSignal): Promise<ScanLocation> {
    const timeout = new Promise<null>((resolve) =>
      signal.addEventListener('abort', () => resolve(null)),
    );
    const position =
      latestPosition.current ?? (await Promise.race([location.getPosition(), timeout]));
    if (position === null) {
      return {};
    }
    const address = await Promise.race([location.getAddress(position), timeout]);
    return { lat: position.latitude, lng: position.longitude, address };
  }

  return () => runWithTimeout(LOCATION_TIMEOUT_MS, findLocation);
}
