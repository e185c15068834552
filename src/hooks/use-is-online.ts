import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToConnectivity = onlineManager.subscribe.bind(onlineManager);

/** Whether the phone has a network connection. The server can be unreachable even if it has. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
