import { curveCatmullRom, curveCatmullRomClosed, type CurveFactory, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Point, Projection } from '../../../domain/map/projection';

import { JETTY, LAKE, LAND, ROADS, type Shape, WOODS } from './lakeShapes';

const LIGHT_COLORS = {
  water: '#B9DDF8',
  shallows: '#CBE7FA',
  land: '#E6EFDB',
  wood: '#D3E6C4',
  road: '#FFFFFF',
};
const DARK_COLORS = {
  water: '#14304D',
  shallows: '#1A3B5B',
  land: '#222A25',
  wood: '#213527',
  road: '#414846',
};

interface LakeDrawingProps {
  projection: Projection;
  isDark: boolean;
}

/** The base map: one lake and the land around it. The rest of the world is open water. */
export function LakeDrawing({ projection, isDark }: LakeDrawingProps): ReactNode {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  function createPath(shapes: Shape[], curve: CurveFactory = curveCatmullRomClosed): string {
    const generatePath = line<Point>(
      ({ x }) => x,
      ({ y }) => y,
    ).curve(curve);
    return shapes
      .map((shape) =>
        generatePath(shape.map(([lat, lon]) => projection.convertToPoint({ lat, lon }))),
      )
      .join('');
  }

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Rect width="100%" height="100%" fill={colors.water} />
      <Path d={createPath([LAND])} fill={colors.land} />
      <Path d={createPath(WOODS)} fill={colors.wood} />
      <Path d={createPath([LAKE])} fill={colors.water} stroke={colors.shallows} strokeWidth={6} />
      <Path
        d={createPath([...ROADS, JETTY], curveCatmullRom)}
        fill="none"
        stroke={colors.road}
        strokeLinecap="round"
        strokeWidth={4}
      />
    </Svg>
  );
}
