import { create } from 'xmlbuilder';

import { COORDINATE_FRACTION_DIGITS } from '../courses/limits';
import type { TrackPoint, Workout } from '../entities';
import { wrapLongitude } from '../map/longitude';
import { roundHalfUp } from '../rounding';

/** A GPX 1.1 document with the workout's filtered track. */
export function buildGpx(workout: Pick<Workout, 'startAt' | 'track'>, trackName: string): string {
  const gpx = {
    '@xmlns': 'http://www.topografix.com/GPX/1/1',
    '@version': '1.1',
    '@creator': 'Lanecall',
    metadata: { time: workout.startAt },
    trk: {
      name: trackName,
      type: 'swimming',
      trkseg: { trkpt: workout.track.map(buildPointElement) },
    },
  };
  // XML 1.0 cannot represent most control characters, even escaped.
  return create({ gpx }, { encoding: 'UTF-8', invalidCharReplacement: '' }).end({ pretty: true });
}

/** The schema allows no exponent, and its longitudes include -180 but not 180. */
function buildPointElement({ lat, lon, ts }: TrackPoint): Record<string, string> {
  const wrappedLon = wrapLongitude(roundHalfUp(lon, COORDINATE_FRACTION_DIGITS));
  return {
    '@lat': lat.toFixed(COORDINATE_FRACTION_DIGITS),
    '@lon': wrappedLon.toFixed(COORDINATE_FRACTION_DIGITS),
    time: ts,
  };
}
