import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { MINUTE_MS } from '@/lib/time';
import { useServices } from '@/services';

// A weak signal or a server outage ends without any connectivity event.
const SYNC_INTERVAL_MS = MINUTE_MS;

/**
 * While online, calls the latest `sync` at launch, on reconnect, on foreground, on a timer, and
 * when `syncKey` changes. Calls can overlap.
 */
export function useSync(sync: () => Promise<void> | void, syncKey?: unknown): void {
  const { lifecycle } = useServices();
  const isOnline = useIsOnline();
  const runSync = useEffectEvent(() => void sync());

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    runSync();
    const timer = setInterval(() => runSync(), SYNC_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribeToForeground(() => runSync());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isOnline, lifecycle, syncKey]);
}
