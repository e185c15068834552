import type { ReactElement } from 'react';

import { CameraPill } from '@/features/scan/components/camera-pill';
import { usePendingScans } from '@/features/scan/pending-scan-store';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRootNavigation } from '@/navigation/routes';

export function PendingPill(): ReactElement | null {
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const pendingCount = usePendingScans().length;

  if (pendingCount === 0) {
    return isOnline ? null : <CameraPill icon="cloud-offline" label="Offline" />;
  }
  return (
    <CameraPill
      icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
      iconColor="accent"
      label={`${pendingCount} pending`}
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
    />
  );
}
