import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { usePermission } from '@/hooks/use-permission';
import { type Coordinates, useServices } from '@/services';

/** Follows the phone's position while the screen is focused. Null without permission or a fix. */
export function useUserPosition(): Coordinates | null {
  const { location } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const [position, setPosition] = useState<Coordinates | null>(null);

  useFocusEffect(
    useCallback(
      () => (isGranted ? location.watchPosition(setPosition) : undefined),
      [isGranted, location],
    ),
  );

  return isGranted ? position : null;
}
