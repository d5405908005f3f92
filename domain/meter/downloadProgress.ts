import { sum } from 'd3-array';

import { MS_PER_SECOND } from '../units';

/** Before this, too few frames have arrived for a stable estimate. */
const MIN_SAMPLE_DURATION_MS = 500;

/** The share of all bytes that has arrived, from 0 to 1. */
export function calculateDownloadFraction(rows: { sizeBytes: number; fraction: number }[]): number {
  const totalBytes = sum(rows, (row) => row.sizeBytes);
  return totalBytes === 0 ? 0 : sum(rows, (row) => row.sizeBytes * row.fraction) / totalBytes;
}

/** Whole seconds at the average speed so far, or null while that speed is unknown. */
export function estimateRemainingS(fraction: number, elapsedMs: number): number | null {
  if (fraction === 0 || elapsedMs < MIN_SAMPLE_DURATION_MS) return null;
  return Math.ceil((elapsedMs / fraction - elapsedMs) / MS_PER_SECOND);
}
