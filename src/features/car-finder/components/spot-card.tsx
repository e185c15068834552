import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScan } from '@/api/queries';
import type { Spot } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Thumbnail } from '@/components/thumbnail';
import { useShowToast } from '@/components/toast';
import { Spacing } from '@/constants/design';
import { SpotMetrics } from '@/features/car-finder/components/spot-metrics';
import { measureDistance } from '@/features/car-finder/lib/distance';
import { useNow } from '@/hooks/use-now';
import { useScanImage } from '@/hooks/use-scan-image';
import { formatLocation } from '@/lib/location';
import { formatTimeAndDay } from '@/lib/time';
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
  const parkedTime = formatTimeAndDay(parkedAt, now, locale.uses24HourClock());

  function openDirections(): void {
    links.openWalkingDirections(carPosition).catch(() => {
      showToast({ message: 'No maps app could open the directions', tone: 'danger' });
    });
  }

  return (
    <Card style={styles.card}>
      <PressableScale
        accessibilityHint="Opens the verdict"
        onPress={() => navigation.navigate('Verdict', { scanId, isReadOnly: false })}
        style={styles.summary}
      >
        <Thumbnail source={thumbnail} />
        <View style={styles.text}>
          <AppText variant="title">{formatLocation(spot)}</AppText>
          <AppText color="neutral" variant="caption">
            Parked at {parkedTime} · {moment(parkedAt).from(now, true)} ago
          </AppText>
        </View>
        <Icon color="neutral" name="chevron-forward" size={18} />
      </PressableScale>
      <SpotMetrics
        distanceMeters={userPosition && measureDistance(userPosition, carPosition)}
        now={now}
        scan={scan}
      />
      <Button icon="walk" label="Walk there" onPress={openDirections} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  text: { flex: 1, gap: 2 },
});
