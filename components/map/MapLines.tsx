import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { Projection } from '../../domain/map/projection';
import type { MapLine } from '../../services/map';

interface MapLinesProps {
  lines: MapLine[];
  projection: Projection;
}

export function MapLines({ lines, projection }: MapLinesProps): ReactNode {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {lines.map(({ id, coordinates, color, width }) => (
        <Polyline
          key={id}
          points={coordinates
            .map(projection.convertToPoint)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
