import { range, sum } from 'd3-array';

import type { DeviceConfig, DistanceUnit, Segment } from '../../domain/entities';
import { sumLaps } from '../../domain/laps/lapFigures';
import type { TurnError } from '../../domain/laps/turnErrors';
import { convertToMetres } from '../../domain/units';
import type { PoolRecording } from '../../domain/workouts/recording';

import { createLength, groupIntoLaps, injectTurnError, type Length } from './meterLaps';
import { createRandom, type Random } from './random';
import { calculateSetPaceS100, calculateStrokesPerM, CURRENT_BASE_PACE_S100 } from './swimmer';
import { type PlannedSet, TRAINING_PLANS } from './trainingPlans';

/** The distance of each length that the push off the wall covers without strokes. */
const PUSH_OFF_DISTANCE_M = 1.7;
const REFERENCE_POOL_LENGTH_M = 25;
/** How much slower the last length of a repeat is than its first. */
const SLOWDOWN_FRACTION = 0.04;

export interface PoolSwimOptions {
  seed: number;
  startTs: number;
  poolLength?: number;
  poolUnit?: DistanceUnit;
  announceEvery?: DeviceConfig['announceEvery'];
  /** A turn that the meter miscounts in the warm-up. */
  turnError?: TurnError['kind'];
  basePaceS100?: number;
  /** By default, one of the training plans. */
  program?: { id: string; sets: PlannedSet[] };
}

interface SwimConditions {
  random: Random;
  poolLength: number;
  poolLengthM: number;
  basePaceS100: number;
}

export function generatePoolSwim(options: PoolSwimOptions): PoolRecording {
  const { startTs, poolLength = 25, poolUnit = 'm', announceEvery = 'lap', turnError } = options;
  const random = createRandom(options.seed);
  const conditions = {
    random,
    poolLength,
    poolLengthM: convertToMetres(poolLength, poolUnit),
    basePaceS100: (options.basePaceS100 ?? CURRENT_BASE_PACE_S100) * random.sampleNormal(1, 0.01),
  };
  const lapSize = { length: 1, lap: 2, 100: Math.round(100 / poolLength) }[announceEvery];
  const { id: programId, sets } = options.program ?? {
    id: null,
    sets: random.sampleItem(TRAINING_PLANS),
  };
  const repeats = sets.flatMap((set) => range(set.repeatCount).map(() => set));

  const segments = repeats.flatMap((set, repeatIndex): Segment[] => {
    if (set.distance === 0) return generateRest(set, random);
    const { programStepIndex = null, targetPaceS100 = null } = set;
    const swum = generateLengths(set, Math.ceil(set.distance / poolLength), conditions);
    const counted = turnError && repeatIndex === 0 ? injectTurnError(swum, turnError) : swum;
    const laps = groupIntoLaps(counted, set.style, lapSize);
    return [{ kind: 'set', programStepIndex, targetPaceS100, laps }, ...generateRest(set, random)];
  });
  const endTs = startTs + Math.ceil(sum(segments, getSegmentDurationS));
  return { mode: 'pool', startTs, endTs, poolLength, poolUnit, programId, segments };
}

function generateLengths(
  set: PlannedSet,
  lengthCount: number,
  conditions: SwimConditions,
): Length[] {
  const { random, poolLength, poolLengthM, basePaceS100 } = conditions;
  // A longer pool has fewer push-offs, so each metre takes more time and more strokes.
  const effectiveLengthM =
    (poolLengthM - PUSH_OFF_DISTANCE_M) / (1 - PUSH_OFF_DISTANCE_M / REFERENCE_POOL_LENGTH_M);
  const plannedDurationS = set.targetPaceS100
    ? (set.targetPaceS100 * poolLength) / 100
    : (calculateSetPaceS100(set, basePaceS100) * effectiveLengthM) / 100;
  const durationS = plannedDurationS * random.sampleNormal(1, 0.012);
  const strokes = calculateStrokesPerM(set.style, set.effort, basePaceS100) * effectiveLengthM;

  return range(lengthCount).map((lengthIndex) => {
    const fatigueFactor = 1 + SLOWDOWN_FRACTION * ((lengthIndex + 0.5) / lengthCount - 0.5);
    return createLength(
      durationS * fatigueFactor * random.sampleUniform(0.975, 1.025),
      strokes * fatigueFactor * random.sampleUniform(0.95, 1.05),
    );
  });
}

function getSegmentDurationS(segment: Segment): number {
  return segment.kind === 'rest' ? segment.durationS : sumLaps(segment.laps).durationS;
}

function generateRest(set: PlannedSet, random: Random): Segment[] {
  const { restDurationS, programStepIndex = null } = set;
  if (restDurationS === 0) return [];
  const durationS = Math.round(restDurationS * random.sampleUniform(0.85, 1.25));
  return [{ kind: 'rest', programStepIndex, durationS }];
}
