import { act, screen } from '@testing-library/react-native';

import type { Coordinate } from '../../domain/entities';
import type { MapViewProps } from '../../services/map';
import { FakeMapView } from '../FakeMapView';

export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getByType(FakeMapView).props;
}

function getMarkerGestures(label: string) {
  const gestures = getMapProps().markers.find((marker) => marker.label === label)?.gestures;
  if (!gestures) throw new Error(`No marker with gestures has the label "${label}"`);
  return gestures;
}

export function pressMap(coordinate: Coordinate) {
  return act(async () => getMapProps().onPress?.(coordinate));
}

export function pressMarker(label: string) {
  return act(async () => getMarkerGestures(label).onPress());
}

export function longPressMarker(label: string) {
  return act(async () => getMarkerGestures(label).onLongPress());
}

export function dragMarker(label: string, destination: Coordinate) {
  return act(async () => getMarkerGestures(label).onDragEnd(destination));
}
