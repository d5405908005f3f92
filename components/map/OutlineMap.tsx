import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker, MapViewProps } from '../../services/map';

import { MapLines } from './MapLines';
import { MarkerAnchor } from './MarkerAnchor';
import { useProjection } from './useProjection';

interface OutlineMapProps extends Pick<MapViewProps, 'region' | 'lines'> {
  markers: Pick<MapMarker, 'id' | 'coordinate' | 'view'>[];
}

/** Fills its parent with lines and markers, without a map behind them or gestures. */
export function OutlineMap({ region, lines, markers }: OutlineMapProps): ReactNode {
  const { projection, onLayout } = useProjection(region);

  return (
    <View aria-hidden onLayout={onLayout} style={styles.canvas}>
      {projection && (
        <>
          <MapLines lines={lines} projection={projection} />
          {markers.map(({ id, coordinate, view }) => (
            <MarkerAnchor key={id} point={projection.convertToPoint(coordinate)}>
              {view}
            </MarkerAnchor>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
