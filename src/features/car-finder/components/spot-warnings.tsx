import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanDetail, Spot } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Spacing } from '@/constants/design';
import { LOW_CONFIDENCE_WARNING } from '@/constants/verdicts';
import { usePendingScans } from '@/features/scan/pending-scan-store';

export function SpotWarnings({ spot, scan }: { spot: Spot; scan?: ScanDetail }): ReactElement[] {
  const hasNewerPendingScan = usePendingScans().some(
    ({ metadata }) => Date.parse(metadata.takenAt) > Date.parse(spot.parkedAt),
  );
  const warnings: string[] = [];
  if (hasNewerPendingScan) {
    warnings.push('A newer scan is still pending, so this may be an old spot');
  } else if (spot.hasNewerScanWithoutLocation) {
    warnings.push('A newer scan had no location, so this may be an old spot');
  }
  if (scan?.isLowConfidence) {
    warnings.push(LOW_CONFIDENCE_WARNING);
  }

  return warnings.map((warning) => (
    <View key={warning} style={styles.warning}>
      <Icon color="warning" name="warning" size={16} />
      <AppText color="warning" style={styles.text} variant="caption">
        {warning}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  text: { flex: 1, fontWeight: '600' },
});
