import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/lib/time';
import { useServices } from '@/services';

/**
 * Returns the current time, updated at each multiple of `intervalMs` on the clock. Only the calling
 * component re-renders, so call it in the smallest component that displays the time.
 */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const delayMs = intervalMs - (now.getTime() % intervalMs);
    const timer = setTimeout(() => setNow(new Date(clock.getNow())), delayMs);
    return () => clearTimeout(timer);
  }, [clock, intervalMs, now]);

  // Timers are suspended while the app is in the background.
  useEffect(
    () => lifecycle.subscribeToForeground(() => setNow(clock.getNow())),
    [clock, lifecycle],
  );

  return now;
}
