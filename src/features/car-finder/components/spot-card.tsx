import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScan } from '@/api/queries';
import type { Spot } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChosenSideLabel } from '@/components/chosen-side-label';
import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Thumbnail } from '@/components/thumbnail';
import { useShowToast } from '@/components/toast';
import { Spacing } from '@/constants/design';
import { SpotMetrics } from '@/features/car-finder/components/spot-metrics';
import { SpotWarnings } from '@/features/car-finder/components/spot-warnings';
import { measureDistance } from '@/features/car-finder/lib/distance';
import { describeParkedTime } from '@/features/car-finder/lib/spot-text';
import { useNow } from '@/hooks/use-now';
import { useScanImage } from '@/hooks/use-scan-image';
import { formatLocation } from '@/lib/location';
import { useRootNavigation } from '@/navigation/routes';
import { type Coordinates, useServices } from '@/services';

interface SpotCardProps {
  spot: Spot;
  carPosition: Coordinates;
  userPosition: Coordinates | null;
}

export function SpotCard({ spot, carPosition, userPosition }: SpotCardProps): ReactElement {
  const { scanId, parkedAt } = spot;
  const navigation = useRootNavigation();
  const { links, locale } = useServices();
  const showToast = useShowToast();
  const now = useNow();
  const scan = useScan(scanId).data;
  const thumbnail = useScanImage(scanId, 'thumbnail');

  function openDirections(): void {
    links.openWalkingDirections(carPosition).catch(() => {
      showToast({ message: 'No maps app could open the directions', tone: 'danger' });
    });
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.details}
        style={styles.scrollView}
      >
        <PressableScale
          accessibilityHint="Opens the verdict"
          onPress={() => navigation.navigate('Verdict', { scanId, isReadOnly: false })}
          style={styles.summary}
        >
          <Thumbnail source={thumbnail} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <AppText style={styles.title} variant="title">
                {formatLocation(spot)}
              </AppText>
              <Icon color="neutral" name="chevron-forward" size={18} />
            </View>
            <AppText color="neutral" variant="caption">
              {describeParkedTime(parkedAt, now, locale.uses24HourClock())}
            </AppText>
            {scan && <ChosenSideLabel scan={scan} />}
          </View>
        </PressableScale>
        <SpotWarnings scan={scan} spot={spot} />
        <SpotMetrics
          distanceMeters={userPosition && measureDistance(userPosition, carPosition)}
          now={now}
          scan={scan}
        />
      </ScrollView>
      <Button icon="walk" label="Walk there" onPress={openDirections} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: Spacing.sm },
  scrollView: { flexGrow: 0 },
  details: { gap: Spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
