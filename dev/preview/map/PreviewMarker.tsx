import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MarkerAnchor } from '../../../components/map/MarkerAnchor';
import type { Point, Projection } from '../../../domain/map/projection';
import type { MapMarker, MapViewProps } from '../../../services/map';

interface PreviewMarkerProps {
  marker: MapMarker;
  projection: Projection;
  onMapPress: MapViewProps['onPress'];
}

export function PreviewMarker({ marker, projection, onMapPress }: PreviewMarkerProps): ReactNode {
  const { coordinate, gestures, label, view } = marker;
  const [dragPoint, setDragPoint] = useState<Point | null>(null);
  const point = projection.convertToPoint(coordinate);

  function translatePoint(event: { translationX: number; translationY: number }): Point {
    return { x: point.x + event.translationX, y: point.y + event.translationY };
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(3)
    .onUpdate((event) => setDragPoint(translatePoint(event)))
    .onEnd((event) => gestures?.onDragEnd(projection.convertToCoordinate(translatePoint(event))))
    .onFinalize(() => setDragPoint(null));
  // As on a phone, a long press can turn into a drag, and counts only if it ends without one.
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onEnd((_event, isCompleted) => {
      if (isCompleted && !dragPoint) gestures?.onLongPress();
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => (gestures ? gestures.onPress() : onMapPress?.(coordinate)));

  return (
    <MarkerAnchor point={gestures && dragPoint ? dragPoint : point}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, longPress), tap)}>
        <View role={gestures ? 'button' : 'img'} aria-label={label}>
          {view}
        </View>
      </GestureDetector>
    </MarkerAnchor>
  );
}
