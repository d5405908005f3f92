export const MIN_POOL_LENGTH = 10;
export const MAX_POOL_LENGTH = 100;

/** 33⅓, stored as a fraction so that three lengths make exactly 100. */
export const THIRD_OF_100 = 100 / 3;

export const POOL_LENGTH_PRESETS = [20, 25, THIRD_OF_100, 50];
