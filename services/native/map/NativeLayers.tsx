import { type ReactNode, useState } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapMarker, MapViewProps } from '../../map';

import { convertToLatLng } from './conversions';
import { NativeMarker, type NativeMarkerProps } from './NativeMarker';

interface NativeLayersProps extends Pick<MapViewProps, 'lines' | 'markers'> {
  measureDistance: NativeMarkerProps['measureDistance'];
  onMarkerPress: (marker: MapMarker, timeStamp: number) => void;
}

export function NativeLayers({
  lines,
  markers,
  measureDistance,
  onMarkerPress,
}: NativeLayersProps): ReactNode {
  const [markerResetCount, setMarkerResetCount] = useState(0);
  const childIds = [...lines, ...markers].map(({ id }) => id);

  // Native children must only be appended: Android overwrites the child at an insertion index
  // (MapView.java, safeAddFeature), and Apple Maps draws lines in mount order. A key that includes
  // every earlier ID remounts all the children after a change.
  function getChildKey(childIndex: number): string {
    return childIds.slice(0, childIndex + 1).join();
  }

  return (
    <>
      {lines.map(({ coordinates, color, width }, index) => (
        <Polyline
          key={getChildKey(index)}
          // A geodesic follows the shorter arc across the antimeridian.
          geodesic
          coordinates={coordinates.map(convertToLatLng)}
          strokeColor={color}
          strokeWidth={width}
          lineCap="round"
          lineJoin="round"
          zIndex={index}
        />
      ))}
      {markers.map((marker, index) => (
        <NativeMarker
          key={`${markerResetCount},${getChildKey(lines.length + index)}`}
          marker={marker}
          zIndex={index}
          measureDistance={measureDistance}
          onPress={({ timeStamp }) => onMarkerPress(marker, timeStamp)}
          onDisplaced={() => setMarkerResetCount((count) => count + 1)}
        />
      ))}
    </>
  );
}
