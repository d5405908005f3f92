import { type ReactNode, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { convertToLatLng } from './conversions';
import type { MapLine } from '../../map';

export function NativeLine({ line, zIndex }: { line: MapLine; zIndex: number }): ReactNode {
  const coordinates = useMemo(() => line.coordinates.map(convertToLatLng), [line.coordinates]);
  // Android takes the stroke width in points, but the dash pattern in pixels.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;

  return (
    <Polyline
      // A geodesic takes the short way across the antimeridian.
      geodesic
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap={line.dashPattern ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={line.dashPattern?.map((length) => length * dashScale)}
      zIndex={zIndex}
    />
  );
}
