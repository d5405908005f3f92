export const MIN_WAYPOINT_COUNT = 2;
export const MAX_WAYPOINT_COUNT = 20;

/** The precision that the meter stores, about 0.1 m. */
export const COORDINATE_FRACTION_DIGITS = 6;
export const LATITUDE_LIMITS = { min: -90, max: 90, fractionDigits: COORDINATE_FRACTION_DIGITS };
export const LONGITUDE_LIMITS = { min: -180, max: 180, fractionDigits: COORDINATE_FRACTION_DIGITS };
