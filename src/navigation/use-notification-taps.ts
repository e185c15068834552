import { useEffect, useEffectEvent } from 'react';

import { useCarFinder } from '@/features/car-finder/hooks/use-car-finder';
import { navigationRef } from '@/navigation/navigation-ref';
import { useServices } from '@/services';

/** Opens Find Car if it would show the reminder's scan, and otherwise that scan's verdict. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const { isLocked, spotQuery } = useCarFinder();

  const openReminderScan = useEffectEvent((scanId: string) => {
    if (!isLocked && spotQuery.data?.spot?.scanId === scanId) {
      navigationRef.navigate('Tabs', { screen: 'FindCar' }, { pop: true });
    } else {
      navigationRef.navigate('Verdict', { scanId, isReadOnly: false }, { pop: true });
    }
  });

  useEffect(() => notifier.subscribeToTaps((scanId) => openReminderScan(scanId)), [notifier]);
}
