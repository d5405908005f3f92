import { group } from 'd3-array';

import type { Lap } from '../entities';

/** A lap and five on either side: few enough to follow fatigue, enough to outvote several errors. */
const WINDOW_SIZE = 11;
/** The meter often mistakes the style of a miscounted lap, so a rarer style has no baseline. */
const MIN_STYLE_LAP_COUNT = 6;
/** Of two laps that differ, either could be the wrong one. */
const MIN_LAP_COUNT = 3;

/** The time and strokes that one length normally takes. */
export interface LengthBaseline {
  durationS: number;
  strokes: number;
}

/**
 * The median length among each lap's neighbours of the same style, by lap index. Laps of a rare
 * style are compared with all styles, and laps without strokes only with each other.
 */
export function calculateBaselines(laps: Lap[]): Map<number, LengthBaseline> {
  const timedLaps = laps
    .map((lap, lapIndex) => ({ lap, lapIndex }))
    .filter(({ lap }) => lap.durationS > 0);
  const strokeLaps = timedLaps.filter(({ lap }) => lap.strokes > 0);
  const drillLaps = timedLaps.filter(({ lap }) => lap.strokes === 0);
  const styleGroups = [...group(strokeLaps, ({ lap }) => lap.style).values()];
  const peerGroups = [
    ...styleGroups.filter((peers) => peers.length >= MIN_STYLE_LAP_COUNT),
    ...[strokeLaps, drillLaps].filter((peers) => peers.length >= MIN_LAP_COUNT),
  ];

  const baselines = new Map<number, LengthBaseline>();
  for (const peers of peerGroups) {
    const durations = new Float64Array(peers.map(({ lap }) => lap.durationS / lap.lengths));
    const strokeCounts = new Float64Array(peers.map(({ lap }) => lap.strokes / lap.lengths));
    peers.forEach(({ lapIndex }, peerIndex) => {
      if (baselines.has(lapIndex)) return;
      baselines.set(lapIndex, {
        durationS: calculateWindowMedian(durations, peerIndex),
        strokes: calculateWindowMedian(strokeCounts, peerIndex),
      });
    });
  }
  return baselines;
}

/** Runs twice for every lap of every workout, so it uses the typed array's native sort. */
function calculateWindowMedian(values: Float64Array, centerIndex: number): number {
  const centeredStart = centerIndex - Math.floor(WINDOW_SIZE / 2);
  const start = Math.max(0, Math.min(centeredStart, values.length - WINDOW_SIZE));
  const sorted = values.slice(start, start + WINDOW_SIZE).sort();
  const middleIndex = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middleIndex)] ?? 0) + (sorted[Math.ceil(middleIndex)] ?? 0)) / 2;
}
