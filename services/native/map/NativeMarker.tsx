import { type ReactNode, useRef } from 'react';
import { type LatLng, Marker, type MarkerPressEvent } from 'react-native-maps';

import type { MapMarker } from '../../map';

import { convertFromLatLng, convertToLatLng } from './conversions';

/** Google Maps anchors a marker at its bottom edge by default. Apple Maps centres it. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** In points. */
const MIN_DRAG_DISTANCE = 8;

export interface NativeMarkerProps {
  marker: MapMarker;
  zIndex: number;
  /** Resolves to the distance on screen, in points. */
  measureDistance: (from: LatLng, to: LatLng) => Promise<number>;
  onPress: (event: MarkerPressEvent) => void;
  /** The native marker has moved although its coordinate has not. Remounting puts it back. */
  onDisplaced: () => void;
}

/**
 * The native marker has no long-press event, because a long press starts a drag. So a drag that
 * ends without travel is reported as the long press.
 */
export function NativeMarker({
  marker,
  zIndex,
  measureDistance,
  onPress,
  onDisplaced,
}: NativeMarkerProps): ReactNode {
  const { coordinate, gestures, label, view } = marker;
  // Google's marker jumps upward as a drag starts, so travel counts from the first drag event.
  const dragOriginRef = useRef<LatLng | null>(null);

  async function finishDrag(destination: LatLng): Promise<void> {
    const origin = dragOriginRef.current ?? destination;
    if ((await measureDistance(origin, destination)) >= MIN_DRAG_DISTANCE) {
      gestures?.onDragEnd(convertFromLatLng(destination));
      return;
    }
    onDisplaced();
    gestures?.onLongPress();
  }

  return (
    <Marker
      stopPropagation
      accessibilityLabel={label}
      anchor={CENTER_ANCHOR}
      coordinate={convertToLatLng(coordinate)}
      draggable={gestures !== undefined}
      zIndex={zIndex}
      onPress={onPress}
      onDragStart={() => {
        dragOriginRef.current = null;
      }}
      onDrag={({ nativeEvent }) => {
        dragOriginRef.current ??= nativeEvent.coordinate;
      }}
      onDragEnd={({ nativeEvent }) => finishDrag(nativeEvent.coordinate)}
    >
      {view}
    </Marker>
  );
}
