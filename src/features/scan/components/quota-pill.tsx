import type { ReactElement } from 'react';

import { useUsage } from '@/api/queries';
import { CameraPill } from '@/features/scan/components/camera-pill';
import { getRemainingScanCount } from '@/features/scan/lib/quota';
import { useNow } from '@/hooks/use-now';
import { useRootNavigation } from '@/navigation/routes';

export function QuotaPill(): ReactElement | null {
  const navigation = useRootNavigation();
  const now = useNow();
  const { data: usage } = useUsage();
  if (!usage) {
    return null;
  }

  const remainingCount = getRemainingScanCount(usage, now);
  if (remainingCount === null) {
    return <CameraPill icon="infinite" label="Unlimited" />;
  }
  const isExhausted = remainingCount === 0;
  return (
    <CameraPill
      icon={isExhausted ? 'lock-closed' : 'scan'}
      iconColor={isExhausted ? 'warning' : 'text'}
      label={`${remainingCount} of ${usage.limit} left`}
      onPress={() => navigation.navigate('Paywall', { reason: isExhausted ? 'quota' : 'upgrade' })}
    />
  );
}
