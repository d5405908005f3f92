import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MapLines } from '../../../components/map/MapLines';
import { useProjection } from '../../../components/map/useProjection';
import { createProjection, type Point, type Size } from '../../../domain/map/projection';
import type { Region } from '../../../domain/map/region';
import type { MapViewProps } from '../../../services/map';

import { LakeDrawing } from './LakeDrawing';
import { PreviewMarker } from './PreviewMarker';

const LAKE_REGION: Region = { center: { lat: 45.898, lon: 6.15 }, latSpan: 0.011, lonSpan: 0.016 };
const MIN_LAT_SPAN = 0.0005;
const MAX_LAT_SPAN = 1;
/** The wheel travel, in pixels, that doubles the spans. */
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;
const CONTAINER_STYLE = {
  display: 'flex',
  flex: 1,
  overflow: 'clip',
  position: 'relative',
} as const;

/** The preview's map, because react-native-maps has none for the web. A wheel or a pinch zooms. */
export function PreviewMap({
  label,
  region,
  lines,
  markers,
  isDark,
  onPress,
}: MapViewProps): ReactNode {
  const [visibleRegion, setVisibleRegion] = useState(region ?? LAKE_REGION);
  const [appliedRegion, setAppliedRegion] = useState(region);
  const { projection, size, onLayout } = useProjection(visibleRegion);

  if (region && region !== appliedRegion) {
    setAppliedRegion(region);
    setVisibleRegion(region);
  }

  function zoomMap(spanFactor: number): void {
    setVisibleRegion((current) => scaleRegion(current, spanFactor));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(3)
    .onChange(({ changeX, changeY }) =>
      setVisibleRegion((current) => panRegion(current, size, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomMap(1 / scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => projection && onPress?.(projection.convertToCoordinate(point)));

  return (
    <div
      style={CONTAINER_STYLE}
      onWheel={({ deltaY }) => zoomMap(2 ** (deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL))}
    >
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View role="img" aria-label={label} onLayout={onLayout} style={StyleSheet.absoluteFill}>
          {projection && <LakeDrawing projection={projection} isDark={isDark} />}
          {projection && <MapLines lines={lines} projection={projection} />}
        </View>
      </GestureDetector>
      {projection &&
        markers.map((marker) => (
          <PreviewMarker
            key={marker.id}
            marker={marker}
            projection={projection}
            onMapPress={onPress}
          />
        ))}
    </div>
  );
}

function panRegion(region: Region, size: Size, offset: Point): Region {
  const centerPoint = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
  return { ...region, center: createProjection(region, size).convertToCoordinate(centerPoint) };
}

function scaleRegion(region: Region, spanFactor: number): Region {
  const latSpan = region.latSpan * spanFactor;
  const exceedsLimit = spanFactor > 1 ? latSpan > MAX_LAT_SPAN : latSpan < MIN_LAT_SPAN;
  return exceedsLimit ? region : { ...region, latSpan, lonSpan: region.lonSpan * spanFactor };
}
