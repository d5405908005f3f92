import type { MapViewProps } from '../services/map';

/** Renders nothing. test/actions/mapActions.ts reads its props and calls its handlers. */
export function FakeMapView(_props: MapViewProps) {
  return null;
}
