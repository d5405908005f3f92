import { groups, sum } from 'd3-array';

import type { Lap, Segment } from '../entities';

/** A lap and five on either side: the median follows fatigue, and tolerates five outliers. */
const WINDOW_SIZE = 11;
/** Of two laps that differ, either could be the wrong one. */
const MIN_LAP_COUNT = 3;
/** A set this long is its own baseline, so that its effort is not mistaken for a miscount. */
const MIN_SET_LENGTH_COUNT = 10;
/** The meter often mistakes the style of a miscounted lap, so a rarer style has no baseline. */
const MIN_STYLE_LAP_COUNT = 6;

/** The time and strokes that one length normally takes. */
export interface LengthBaseline {
  durationS: number;
  strokes: number;
}

interface IndexedLap {
  lap: Lap;
  lapIndex: number;
  segmentIndex: number;
}

/** The median length among each lap's nearest peers, by lap index. */
export function calculateBaselines(segments: Segment[]): Map<number, LengthBaseline> {
  const baselines = new Map<number, LengthBaseline>();
  for (const peers of listPeerGroups(indexLaps(segments))) {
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

function indexLaps(segments: Segment[]): IndexedLap[] {
  const laps: IndexedLap[] = [];
  segments.forEach((segment, segmentIndex) => {
    if (segment.kind === 'rest') return;
    segment.laps.forEach((lap) => laps.push({ lap, lapIndex: laps.length, segmentIndex }));
  });
  return laps;
}

/**
 * Groups of comparable laps, most specific first: one style in one set, one style, all styles.
 * Laps without strokes are compared only with each other.
 */
function listPeerGroups(laps: IndexedLap[]): IndexedLap[][] {
  const timedLaps = laps.filter(({ lap }) => lap.durationS > 0);
  const strokeLaps = timedLaps.filter(({ lap }) => lap.strokes > 0);
  const drillLaps = timedLaps.filter(({ lap }) => lap.strokes === 0);
  const styleGroups = groups(strokeLaps, ({ lap }) => lap.style).map(([, peers]) => peers);
  const setGroups = [...styleGroups, drillLaps].flatMap((styleLaps) =>
    groups(styleLaps, ({ segmentIndex }) => segmentIndex).map(([, peers]) => peers),
  );

  return [
    ...setGroups.filter((peers) => sum(peers, ({ lap }) => lap.lengths) >= MIN_SET_LENGTH_COUNT),
    ...styleGroups.filter((peers) => peers.length >= MIN_STYLE_LAP_COUNT),
    strokeLaps,
    drillLaps,
  ].filter((peers) => peers.length >= MIN_LAP_COUNT);
}

/** Runs twice for every lap of every workout, so it uses the typed array's native sort. */
function calculateWindowMedian(values: Float64Array, centerIndex: number): number {
  const centeredStart = centerIndex - Math.floor(WINDOW_SIZE / 2);
  const start = Math.max(0, Math.min(centeredStart, values.length - WINDOW_SIZE));
  const sorted = values.slice(start, start + WINDOW_SIZE).sort();
  const middleIndex = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middleIndex)] ?? 0) + (sorted[Math.ceil(middleIndex)] ?? 0)) / 2;
}
