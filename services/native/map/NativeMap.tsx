import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, type MapPressEvent } from 'react-native-maps';

import type { MapMarker, MapViewProps } from '../../map';

import { convertFromLatLng, convertToNativeRegion } from './conversions';
import { NativeLayers } from './NativeLayers';

/** On iOS a marker's tap reaches the map too, once the double-tap recognizer has failed. */
const DUPLICATE_PRESS_INTERVAL_MS = 600;

export function NativeMap(mapProps: MapViewProps): ReactNode {
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <NativeMapInstance key={String(mapProps.isDark)} {...mapProps} />;
}

function NativeMapInstance({
  label,
  region,
  lines,
  markers,
  isDark,
  onPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const markerPressTimeRef = useRef(-Infinity);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);

  // Android ignores a camera move before the map is ready, and throws before it has a size.
  useEffect(() => {
    if (region && isReady && hasLayout) {
      mapRef.current?.animateToRegion(convertToNativeRegion(region));
    }
  }, [hasLayout, isReady, region]);

  function handleMapPress({ nativeEvent, timeStamp }: MapPressEvent): void {
    const isDuplicate = timeStamp - markerPressTimeRef.current < DUPLICATE_PRESS_INTERVAL_MS;
    if (isDuplicate || nativeEvent.action === 'marker-press') return;
    onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  function handleMarkerPress(marker: MapMarker, timeStamp: number): void {
    markerPressTimeRef.current = timeStamp;
    // A native marker cannot pass its touches on to the map.
    if (marker.gestures) marker.gestures.onPress();
    else onPress?.(marker.coordinate);
  }

  // A drag event's own `position` is missing on iOS, and in pixels on Android.
  async function measureDistance(from: LatLng, to: LatLng): Promise<number> {
    const map = mapRef.current;
    if (!map) return 0;
    const [start, end] = await Promise.all([
      map.pointForCoordinate(from),
      map.pointForCoordinate(to),
    ]);
    return Math.hypot(end.x - start.x, end.y - start.y);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      initialRegion={region ? convertToNativeRegion(region) : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      // Otherwise Google Maps sends a tap on a label, such as a beach's, only to `onPoiClick`.
      poiClickEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={() => setIsReady(true)}
      onPress={handleMapPress}
      style={styles.map}
    >
      <NativeLayers
        lines={lines}
        markers={markers}
        measureDistance={measureDistance}
        onMarkerPress={handleMarkerPress}
      />
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
