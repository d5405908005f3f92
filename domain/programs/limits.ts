export const MAX_STEP_COUNT = 100;

export const REPEAT_LIMITS = { min: 1, max: 50, fractionDigits: 0 };
/** In the program's unit. */
export const DISTANCE_LIMITS = { min: 1, max: 100_000, fractionDigits: 0 };
export const DURATION_LIMITS_S = { min: 1, max: 43_200, fractionDigits: 0 };
export const REST_LIMITS_S = { min: 0, max: 3600, fractionDigits: 0 };
/** The minimum is faster than any swimmer, and rejects "1.35" typed for "1:35". */
export const PACE_LIMITS_S100 = { min: 20, max: 1200, fractionDigits: 1 };
