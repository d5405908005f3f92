import { range, sort, sum } from 'd3-array';

import type { Lap, Segment } from '../entities';

import type { LapTotals } from './lapFigures';
import { calculateBaselines, type LengthBaseline } from './lengthBaselines';

/** Time and strokes must each deviate by half a length, so a pause or a sprint is no error. */
const MIN_DEVIATION_LENGTHS = 0.5;
/** The higher threshold for their mean excludes borderline laps. */
const MIN_MEAN_DEVIATION_LENGTHS = 0.6;
/** Beyond this, an error of 5% in the baseline would already suggest the wrong count. */
const MAX_MEAN_DEVIATION_LENGTHS = 10;

export interface TurnError {
  /** A missed turn counts too few lengths, and a false turn too many. */
  kind: 'missed_turn' | 'false_turn';
  /** The first affected lap, counted from 0 across the workout. */
  lapIndex: number;
  /** 2 if a false turn closed a lap in mid-length, which leaves the rest in the next lap. */
  lapCount: 1 | 2;
  /** The likely length count of the affected laps together. */
  suggestedLengths: number;
}

type LapRange = Pick<TurnError, 'lapIndex' | 'lapCount'>;

interface Candidate extends LapRange {
  countedLengths: number;
  /** Lengths swum, by time and strokes, minus `countedLengths`. */
  deviation: number;
}

interface PairSelection {
  pairs: Candidate[];
  score: number;
}

/** Laps whose time and strokes both fit another length count, in order and never overlapping. */
export function detectTurnErrors(segments: Segment[]): TurnError[] {
  const baselines = calculateBaselines(segments);
  const candidates: Candidate[] = [];
  let lapIndex = 0;
  for (const segment of segments) {
    if (segment.kind === 'rest') continue;
    segment.laps.forEach((lap, indexInSet) => {
      const candidate =
        checkLap(lap, lapIndex, baselines) ??
        checkLapPair(lap, segment.laps[indexInSet + 1], lapIndex, baselines);
      if (candidate) candidates.push(candidate);
      lapIndex += 1;
    });
  }
  return sort(dropOverlaps(candidates), (candidate) => candidate.lapIndex).map(createTurnError);
}

export function listAffectedLapIndexes({ lapIndex, lapCount }: LapRange): number[] {
  return range(lapIndex, lapIndex + lapCount);
}

export function detectFalseTurns(segments: Segment[]): TurnError[] {
  return detectTurnErrors(segments).filter(({ kind }) => kind === 'false_turn');
}

/** The length count of a workout's `laps` with the suggestions of `turnErrors` applied. */
export function countCorrectedLengths(laps: Lap[], turnErrors: TurnError[]): number {
  const affectedLapIndexes = new Set(turnErrors.flatMap(listAffectedLapIndexes));
  const otherLaps = laps.filter((_, lapIndex) => !affectedLapIndexes.has(lapIndex));
  return sum(otherLaps, (lap) => lap.lengths) + sum(turnErrors, (error) => error.suggestedLengths);
}

function checkLap(
  lap: Lap,
  lapIndex: number,
  baselines: Map<number, LengthBaseline>,
): Candidate | null {
  if (lap.isConfirmed) return null;

  const deviation = measureDeviation(lap, baselines.get(lapIndex));
  // A short lap of one length cannot lose a length by itself; it belongs to a pair.
  const isError = deviation > 0 || (deviation < 0 && lap.lengths > 1);
  return isError ? { lapIndex, lapCount: 1, countedLengths: lap.lengths, deviation } : null;
}

function checkLapPair(
  lap: Lap,
  nextLap: Lap | undefined,
  lapIndex: number,
  baselines: Map<number, LengthBaseline>,
): Candidate | null {
  if (!nextLap || lap.isConfirmed || nextLap.isConfirmed) return null;

  const totals = {
    durationS: lap.durationS + nextLap.durationS,
    strokes: lap.strokes + nextLap.strokes,
    lengths: lap.lengths + nextLap.lengths,
  };
  // The longer lap's style is the more reliable.
  const longerLapIndex = lap.durationS >= nextLap.durationS ? lapIndex : lapIndex + 1;
  const deviation = measureDeviation(totals, baselines.get(longerLapIndex));
  return deviation < 0
    ? { lapIndex, lapCount: 2, countedLengths: totals.lengths, deviation }
    : null;
}

/** Lengths swum minus lengths counted, or 0 unless time and strokes agree on a miscount. */
function measureDeviation(totals: LapTotals, baseline: LengthBaseline | undefined): number {
  if (!baseline) return 0;

  const byTime = totals.durationS / baseline.durationS - totals.lengths;
  const byStrokes =
    baseline.strokes > 0 ? totals.strokes / baseline.strokes - totals.lengths : byTime;
  const meanDeviation = (byTime + byStrokes) / 2;
  const isMiscount =
    Math.abs(meanDeviation) >= MIN_MEAN_DEVIATION_LENGTHS &&
    Math.abs(meanDeviation) <= MAX_MEAN_DEVIATION_LENGTHS &&
    Math.sign(byTime) === Math.sign(byStrokes) &&
    Math.min(Math.abs(byTime), Math.abs(byStrokes)) >= MIN_DEVIATION_LENGTHS;
  return isMiscount ? meanDeviation : 0;
}

/** Of `candidates` that share a lap, a single lap takes precedence over a pair. */
function dropOverlaps(candidates: Candidate[]): Candidate[] {
  const singles = candidates.filter(({ lapCount }) => lapCount === 1);
  const singleLapIndexes = new Set(singles.map(({ lapIndex }) => lapIndex));
  const pairs = candidates.filter(
    ({ lapCount, lapIndex }) => lapCount === 2 && !singleLapIndexes.has(lapIndex + 1),
  );
  return [...singles, ...selectDisjointPairs(pairs)];
}

/**
 * The disjoint `pairs` with the highest total score (weighted interval scheduling). A greedy choice
 * could take the middle two of four half lengths, and leave the outer two unflagged.
 */
function selectDisjointPairs(pairs: Candidate[]): Candidate[] {
  let best: PairSelection = { pairs: [], score: 0 };
  let previousBest = best;
  for (const pair of pairs) {
    const hasOverlap = best.pairs.at(-1)?.lapIndex === pair.lapIndex - 1;
    const base = hasOverlap ? previousBest : best;
    // At a deviation of half a length, one length fewer fits no better than the counted lengths.
    const score = base.score + Math.abs(pair.deviation) - MIN_DEVIATION_LENGTHS;
    previousBest = best;
    if (score > best.score) best = { pairs: [...base.pairs, pair], score };
  }
  return best.pairs;
}

function createTurnError({ lapIndex, lapCount, countedLengths, deviation }: Candidate): TurnError {
  return {
    kind: deviation > 0 ? 'missed_turn' : 'false_turn',
    lapIndex,
    lapCount,
    suggestedLengths: Math.max(1, Math.round(countedLengths + deviation)),
  };
}
