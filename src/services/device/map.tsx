import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { Coordinates } from '../location';
import type { MapService, MapViewProps } from '../map';

// About 300 m.
const MIN_SPAN_DEGREES = 0.003;
// About 20 km. A user who is farther away is left off the map, so that its streets stay legible.
const MAX_SPAN_DEGREES = 0.2;
// Leaves a margin for the markers.
const SPAN_MARGIN_FACTOR = 1.8;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function computeRegion(spot: Coordinates, userPosition: Coordinates): Region {
  const latitudeSpan = Math.abs(spot.latitude - userPosition.latitude);
  const longitudeSpan = Math.abs(spot.longitude - userPosition.longitude);
  if (Math.max(latitudeSpan, longitudeSpan) > MAX_SPAN_DEGREES) {
    return { ...spot, latitudeDelta: MIN_SPAN_DEGREES, longitudeDelta: MIN_SPAN_DEGREES };
  }
  return {
    latitude: (spot.latitude + userPosition.latitude) / 2,
    longitude: (spot.longitude + userPosition.longitude) / 2,
    latitudeDelta: Math.max(latitudeSpan * SPAN_MARGIN_FACTOR, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max(longitudeSpan * SPAN_MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}

function SpotMap({
  spot,
  spotMarker,
  userPosition,
  colorScheme,
  padding,
  style,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const hasUserPosition = userPosition !== null;
  const region = computeRegion(spot, userPosition ?? spot);

  // Only the first position moves the map. Later ones would undo the user's pan and zoom.
  const fitRegion = useEffectEvent(() => mapRef.current?.animateToRegion(region));
  useEffect(() => {
    if (isReady) {
      fitRegion();
    }
  }, [isReady, hasUserPosition, spot.latitude, spot.longitude, padding.top, padding.bottom]);

  return (
    <MapView
      initialRegion={region}
      // On Android, a change of mapPadding before the map is ready crashes the app.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      onMapReady={() => setIsReady(true)}
      pitchEnabled={false}
      ref={mapRef}
      showsUserLocation={hasUserPosition}
      style={style}
      toolbarEnabled={false}
      userInterfaceStyle={colorScheme}
    >
      <Marker anchor={CENTER_ANCHOR} coordinate={spot}>
        {spotMarker}
      </Marker>
    </MapView>
  );
}

function DeviceMapView(props: MapViewProps): ReactElement {
  // Android reads userInterfaceStyle only when it creates the view.
  return <SpotMap key={props.colorScheme} {...props} />;
}

export function createMapService(googleMapsKey: string | undefined): MapService {
  // On Android, MapView crashes the app if the build has no key.
  return { View: Platform.OS === 'android' && !googleMapsKey ? null : DeviceMapView };
}
