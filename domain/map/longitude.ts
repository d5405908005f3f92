const FULL_CIRCLE_DEGREES = 360;

/** Maps a longitude, or a difference of two, into -180..180. */
export function wrapLongitude(degrees: number): number {
  return degrees - FULL_CIRCLE_DEGREES * Math.round(degrees / FULL_CIRCLE_DEGREES);
}
