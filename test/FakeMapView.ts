import type { MapViewProps } from '../services/map';

/** Draws nothing. Tests read its props and call its handlers through test/mapActions.ts. */
export function FakeMapView(_props: MapViewProps) {
  return null;
}
