import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanMetadata } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Thumbnail } from '@/components/thumbnail';
import { Spacing } from '@/constants/design';
import { useNow } from '@/hooks/use-now';
import { formatLocation } from '@/lib/location';
import { formatTimeAndDay } from '@/lib/time';
import { useServices } from '@/services';

export function PendingScanCard({ metadata }: { metadata: ScanMetadata }): ReactElement {
  const { locale, photoFiles } = useServices();
  const now = useNow();
  return (
    <Card accessible style={styles.card}>
      <Thumbnail source={{ uri: photoFiles.getPhotoUri(metadata.id) }} />
      <View style={styles.text}>
        <AppText numberOfLines={2} variant="label">
          {formatLocation(metadata) ?? 'Your photo'}
        </AppText>
        <AppText color="neutral" variant="caption">
          Taken at {formatTimeAndDay(metadata.takenAt, now, locale.uses24HourClock())}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm, padding: Spacing.sm },
  text: { flex: 1, gap: Spacing.xxs },
});
