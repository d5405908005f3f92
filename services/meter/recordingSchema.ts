import { sum } from 'd3-array';
import * as v from 'valibot';

import {
  DISTANCE_UNITS,
  type Lap,
  type RestSegment,
  type SetSegment,
  type Style,
  type Workout,
} from '../../domain/entities';
import { listLaps, sumLaps } from '../../domain/laps/lapFigures';
import { MAX_POOL_LENGTH, MIN_POOL_LENGTH } from '../../domain/pool';
import { MS_PER_SECOND } from '../../domain/units';
import type { Recording } from '../../domain/workouts/recording';

import { createIntegerSchema, createRangeSchema, timestampSchema } from './numberSchemas';

/** A style travels as its index in this list. */
export const STYLES_BY_CODE = ['free', 'back', 'breast', 'fly', 'mixed'] as const satisfies Style[];
export const SEGMENT_CODES = { set: 0, rest: 1 } as const;

/** The server's limits. A workout beyond them could be stored but never backed up. */
const LIMITS = {
  durationS: 604_800,
  distanceM: 1_000_000,
  segmentCount: 5000,
  lengthCount: 10_000,
  lapStrokes: 1_000_000,
  programStepIndex: 99,
  minPaceS100: 0.1,
  maxPaceS100: 3600,
  timeDeltaRunCount: 100_000,
};

/** An invalid reference to a program or course is dropped, since the workout itself is intact. */
const recordIdSchema = v.fallback(
  v.nullable(v.pipe(v.string(), v.regex(/^[\w.:-]{1,100}$/))),
  null,
);
const stepIndexSchema = v.nullable(createIntegerSchema(0, LIMITS.programStepIndex));
const styleSchema = v.pipe(
  v.picklist([0, 1, 2, 3, 4]),
  v.transform((code) => STYLES_BY_CODE[code]),
);
const durationMsSchema = createIntegerSchema(0, LIMITS.durationS * MS_PER_SECOND);

const lapSchema = v.pipe(
  v.strictTuple([
    styleSchema,
    durationMsSchema,
    createIntegerSchema(0, LIMITS.lapStrokes),
    v.optional(createIntegerSchema(1), 1),
  ]),
  v.transform(([style, durationMs, strokes, lengths]): Lap => ({
    style,
    durationS: durationMs / MS_PER_SECOND,
    strokes,
    lengths,
  })),
);

const setSchema = v.pipe(
  v.strictTuple([
    v.literal(SEGMENT_CODES.set),
    stepIndexSchema,
    v.nullable(createRangeSchema(LIMITS.minPaceS100, LIMITS.maxPaceS100)),
    v.array(lapSchema),
  ]),
  v.transform(([, programStepIndex, targetPaceS100, laps]): SetSegment => ({
    kind: 'set',
    programStepIndex,
    targetPaceS100,
    laps,
  })),
);

const restSchema = v.pipe(
  v.strictTuple([v.literal(SEGMENT_CODES.rest), stepIndexSchema, durationMsSchema]),
  v.transform(([, programStepIndex, durationMs]): RestSegment => ({
    kind: 'rest',
    programStepIndex,
    durationS: durationMs / MS_PER_SECOND,
  })),
);

const timeDeltaRunSchema = v.union([
  v.pipe(
    createIntegerSchema(0),
    v.transform((deltaS): [number, number] => [deltaS, 1]),
  ),
  v.strictTuple([createIntegerSchema(0), createIntegerSchema(1)]),
]);

const commonFields = { ok: v.literal(true), id: timestampSchema, endTs: timestampSchema };

const poolReplySchema = v.pipe(
  v.object({
    ...commonFields,
    poolLength: createRangeSchema(MIN_POOL_LENGTH, MAX_POOL_LENGTH),
    poolUnit: v.picklist(DISTANCE_UNITS),
    programId: recordIdSchema,
    segments: v.pipe(v.array(v.union([setSchema, restSchema])), v.maxLength(LIMITS.segmentCount)),
  }),
  v.transform(({ ok, id, ...fields }): Recording => ({ ...fields, mode: 'pool', startTs: id })),
);

const openWaterReplySchema = v.pipe(
  v.object({
    ...commonFields,
    durationS: createRangeSchema(0, LIMITS.durationS),
    style: styleSchema,
    courseId: recordIdSchema,
    pts: v.pipe(v.string(), v.regex(/^[?-~]*$/)),
    dt: v.pipe(
      v.array(timeDeltaRunSchema),
      v.maxLength(LIMITS.timeDeltaRunCount),
      v.check((runs) => sum(runs, ([deltaS, count]) => deltaS * count) <= LIMITS.durationS),
    ),
  }),
  v.transform(({ ok, id, pts, dt, ...fields }): Recording => ({
    ...fields,
    mode: 'open_water',
    startTs: id,
    encodedTrack: { polyline: pts, timeDeltaRuns: dt },
  })),
);

/** Parses the reply to `get`. */
export const recordingSchema = v.union([poolReplySchema, openWaterReplySchema]);

/** Checks the limits that apply to totals, which only the imported workout has. */
export function hasValidTotals(workout: Workout): boolean {
  return (
    workout.elapsedDurationS <= LIMITS.durationS &&
    workout.distanceM <= LIMITS.distanceM &&
    sumLaps(listLaps(workout.segments)).lengths <= LIMITS.lengthCount
  );
}
