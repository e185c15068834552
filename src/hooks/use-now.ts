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
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timer = setTimeout(updateNow, intervalMs - (clock.getNow().getTime() % intervalMs));
    }

    function updateNow(): void {
      clearTimeout(timer);
      setNow(clock.getNow());
      scheduleTick();
    }

    scheduleTick();
    // Timers are suspended while the app is in the background.
    const unsubscribe = lifecycle.subscribeToForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, intervalMs, lifecycle]);

  return now;
}
