import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './location';

export interface MapViewProps {
  spot: Coordinates;
  /** Drawn centered on `spot`. */
  spotMarker: ReactElement;
  userPosition: Coordinates | null;
  colorScheme: 'light' | 'dark';
  /** Heights that other views cover. The map fits `spot` and `userPosition` between them. */
  padding: { top: number; bottom: number };
  style?: StyleProp<ViewStyle>;
}

export interface MapService {
  /** Null in an Android build without a Google Maps key. */
  View: ComponentType<MapViewProps> | null;
}
