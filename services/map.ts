import type { ReactNode } from 'react';

import type { Coordinate } from '../domain/entities';
import type { Region } from '../domain/map/region';

export interface MapLine {
  id: string;
  coordinates: Coordinate[];
  color: string;
  /** In points. */
  width: number;
}

export interface MarkerGestures {
  onPress: () => void;
  onLongPress: () => void;
  onDragEnd: (coordinate: Coordinate) => void;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Read by screen readers. */
  label: string;
  /** Centred on `coordinate`. */
  view: ReactNode;
  /** Without them, a tap on the marker is a tap on the map. */
  gestures?: MarkerGestures;
}

/** A map that the user can pan and zoom. Later lines and markers cover earlier ones. */
export interface MapViewProps {
  /** Read by screen readers. */
  label: string;
  /** The map moves to each new object, so memoise it. Null leaves the map where it is. */
  region: Region | null;
  lines: MapLine[];
  markers: MapMarker[];
  isDark: boolean;
  /** A tap that is not on a marker with gestures. */
  onPress?: (coordinate: Coordinate) => void;
}
