import type { LatLng, Region as NativeRegion } from 'react-native-maps';

import type { Coordinate } from '../../../domain/entities';
import type { Region } from '../../../domain/map/region';

const MAX_LATITUDE = 90;
/** Google Maps wraps both edges, so it would read a span of 360° as 0°. */
const MAX_LONGITUDE_SPAN = 359;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

/** Limits the spans to the globe, because MapKit raises an exception for an invalid region. */
export function convertToNativeRegion({ center, latSpan, lonSpan }: Region): NativeRegion {
  return {
    ...convertToLatLng(center),
    latitudeDelta: Math.min(latSpan, 2 * (MAX_LATITUDE - Math.abs(center.lat))),
    longitudeDelta: Math.min(lonSpan, MAX_LONGITUDE_SPAN),
  };
}
