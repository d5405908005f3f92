const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. Jitter keeps phones from retrying together after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}
