/** A double holds 15 decimal digits exactly; anything beyond them is representation error. */
const RELATIVE_TOLERANCE = 5e-15;

/** Rounds half up in decimal: 95.35 gives 95.4, where `toFixed` gives 95.3. */
export function roundHalfUp(value: number, fractionDigits = 0): number {
  const scale = 10 ** fractionDigits;
  const scaledValue = value * scale;
  return Math.round(scaledValue + Math.abs(scaledValue) * RELATIVE_TOLERANCE) / scale;
}
