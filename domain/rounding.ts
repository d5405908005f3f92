/** A double holds 15 decimal digits exactly; anything beyond them is representation error. */
const EXACT_DIGIT_COUNT = 15;

/** Rounds half up in decimal: 95.35 gives 95.4, where `toFixed` gives 95.3. */
export function roundHalfUp(value: number, fractionDigits = 0): number {
  const scale = 10 ** fractionDigits;
  return Math.round(Number((value * scale).toPrecision(EXACT_DIGIT_COUNT))) / scale;
}
