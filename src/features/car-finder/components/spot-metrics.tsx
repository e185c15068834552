import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanDetail } from '@/api/types';
import { AppText } from '@/components/app-text';
import { TextButton } from '@/components/text-button';
import { Spacing } from '@/constants/design';
import { useAllowLocation } from '@/features/car-finder/hooks/use-allow-location';
import { formatDistance } from '@/features/car-finder/lib/distance';
import {
  describeSpotDeadline,
  formatWalkingTime,
  type SpotMetric,
} from '@/features/car-finder/lib/spot-text';
import { usePaidScan } from '@/features/reminder/hooks/use-paid-scan';
import { useChosenSide } from '@/hooks/use-chosen-side';
import { findSideVerdict } from '@/lib/sides';
import { useServices } from '@/services';

interface SpotMetricsProps {
  /** Undefined until the spot's scan has loaded. */
  scan: ScanDetail | undefined;
  distanceMeters: number | null;
  now: Date;
}

export function SpotMetrics({ scan, distanceMeters, now }: SpotMetricsProps): ReactElement {
  const { locale } = useServices();
  const allowLocation = useAllowLocation();

  return (
    <View style={styles.metrics}>
      {allowLocation && (
        <View style={styles.metric}>
          <TextButton label="Show distance" onPress={allowLocation} />
        </View>
      )}
      {!allowLocation && distanceMeters === null && <Metric label="locating you" value="…" />}
      {distanceMeters !== null && (
        <>
          <Metric label="away" value={formatDistance(distanceMeters, locale.usesMetricSystem())} />
          <Metric label="walk" value={formatWalkingTime(distanceMeters)} />
        </>
      )}
      {scan && <DeadlineMetric now={now} scan={scan} />}
    </View>
  );
}

function DeadlineMetric({ scan, now }: { scan: ScanDetail; now: Date }): ReactElement | null {
  const { locale } = useServices();
  const sideVerdict = findSideVerdict(usePaidScan(scan), useChosenSide(scan));
  const metric = describeSpotDeadline(sideVerdict, now, locale.uses24HourClock());
  return metric && <Metric {...metric} />;
}

function Metric({ value, label, color }: SpotMetric): ReactElement {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.metric}>
      <AppText color={color} style={styles.value} variant="title">
        {value}
      </AppText>
      <AppText color="neutral" variant="caption">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.sm, rowGap: Spacing.xs },
  metric: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  value: { fontWeight: '700' },
});
