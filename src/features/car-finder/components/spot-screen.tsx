import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Spot } from '@/api/types';
import { FontScaleLimit } from '@/components/app-text';
import { type Palette, Spacing } from '@/constants/design';
import { CarMarker } from '@/features/car-finder/components/car-marker';
import { FindCarHeader } from '@/features/car-finder/components/find-car-header';
import { SpotCard } from '@/features/car-finder/components/spot-card';
import { useUserPosition } from '@/features/car-finder/hooks/use-user-position';
import { useScanImage } from '@/hooks/use-scan-image';
import { useStyles, useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/lib/color';
import { useServices } from '@/services';

/** Keeps the title and the status bar legible over the map's labels. */
const HEADER_OPACITY = 0.86;

export function SpotScreen({ spot }: { spot: Spot }): ReactElement {
  const MapView = useServices().map.View;
  const { scheme } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const userPosition = useUserPosition();
  const photo = useScanImage(spot.scanId, 'photo');
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const carPosition = { latitude: spot.lat, longitude: spot.lng };

  return (
    <View style={styles.screen}>
      {MapView ? (
        <MapView
          colorScheme={scheme}
          padding={{ top: headerHeight, bottom: panelHeight }}
          spot={carPosition}
          spotMarker={<CarMarker />}
          style={StyleSheet.absoluteFill}
          userPosition={userPosition}
        />
      ) : (
        <Image
          accessibilityLabel="Your photo of the spot"
          source={photo}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top }]}
      >
        <FindCarHeader />
      </View>
      <View
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        style={styles.panel}
      >
        <FontScaleLimit>
          <SpotCard carPosition={carPosition} spot={spot} userPosition={userPosition} />
        </FontScaleLimit>
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
    header: { backgroundColor: applyOpacity(colors.background, HEADER_OPACITY) },
    panel: { flexShrink: 1, padding: Spacing.md, paddingTop: 0 },
  });
