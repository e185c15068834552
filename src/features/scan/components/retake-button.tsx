import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useRootNavigation } from '@/navigation/routes';

/** Calls `onPress`, if given, and returns to the camera. */
export function RetakeButton({ onPress }: { onPress?: () => void }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Button
      icon="camera"
      label="Retake photo"
      onPress={() => {
        onPress?.();
        navigation.popTo('Tabs', { screen: 'Scan' });
      }}
    />
  );
}
