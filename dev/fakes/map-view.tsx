import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { Coordinates, MapViewProps } from '@/services';

const COLORS = {
  dark: { block: '#18191A', street: '#34343A', park: '#15241D' },
  light: { block: '#E4E8EE', street: '#FFFFFF', park: '#CDE8D2' },
};
// About 200 m. Positions that are closer than this are not spread over the whole map.
const MIN_SPAN_DEGREES = 0.002;
const SPAN_PERCENT = 50;

/** Projects `point` so that the midpoint of `point` and `otherPoint` is the center of the map. */
function projectPoint(point: Coordinates, otherPoint: Coordinates): ViewStyle {
  const eastDegrees = point.longitude - otherPoint.longitude;
  const northDegrees = point.latitude - otherPoint.latitude;
  const spanDegrees = Math.max(Math.abs(eastDegrees), Math.abs(northDegrees), MIN_SPAN_DEGREES);
  const percentPerDegree = SPAN_PERCENT / 2 / spanDegrees;
  return {
    left: `${50 + eastDegrees * percentPerDegree}%`,
    top: `${50 - northDegrees * percentPerDegree}%`,
  };
}

/** Draws the markers in their true relative direction on a decorative street grid. */
export function FakeMapView({
  spot,
  spotMarker,
  userPosition,
  colorScheme,
  padding,
  style,
}: MapViewProps): ReactElement {
  const colors = COLORS[colorScheme];
  return (
    <View style={style} testID="map-view">
      <Svg height="100%" style={StyleSheet.absoluteFill} width="100%">
        <Defs>
          <Pattern
            height={460}
            id="streets"
            patternTransform="rotate(-14)"
            patternUnits="userSpaceOnUse"
            width={420}
          >
            <Rect fill={colors.block} height={460} width={420} />
            <Path d="M260 170h105v115H260z" fill={colors.park} />
            <Path
              d="M0 55h420M0 170h420M0 285h420M0 400h420M50 0v460M155 0v460M260 0v460M365 0v460"
              stroke={colors.street}
              strokeWidth={12}
            />
          </Pattern>
        </Defs>
        <Rect fill="url(#streets)" height="100%" width="100%" />
      </Svg>
      <View style={[StyleSheet.absoluteFill, padding]}>
        {userPosition !== null && (
          <View style={[styles.anchor, projectPoint(userPosition, spot)]}>
            <View style={styles.userMarker} />
          </View>
        )}
        <View style={[styles.anchor, projectPoint(spot, userPosition ?? spot)]}>{spotMarker}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  userMarker: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#3B82F6',
    boxShadow: '0 0 0 12px rgba(59, 130, 246, 0.25)',
  },
});
