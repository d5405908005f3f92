import { sum } from 'd3-array';
import { z } from 'zod';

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

export const timestampSchema = z.uint32();

/** An invalid reference to a program or course is dropped, since the workout itself is intact. */
const recordIdSchema = z
  .string()
  .regex(/^[\w.:-]{1,100}$/)
  .nullable()
  .default(null)
  .catch(null);
const stepIndexSchema = z.int().min(0).max(LIMITS.programStepIndex).nullable();
const styleSchema = z.literal([0, 1, 2, 3, 4]).transform((code) => STYLES_BY_CODE[code]);
const durationSchema = z
  .int()
  .min(0)
  .max(LIMITS.durationS * MS_PER_SECOND)
  .transform((durationMs) => durationMs / MS_PER_SECOND);

const lapSchema = z
  .tuple([
    styleSchema,
    durationSchema,
    z.int().min(0).max(LIMITS.lapStrokes),
    z.int().min(1).default(1),
  ])
  .transform(([style, durationS, strokes, lengths]): Lap => ({
    style,
    durationS,
    strokes,
    lengths,
  }));

const setSchema = z
  .tuple([
    z.literal(SEGMENT_CODES.set),
    stepIndexSchema,
    z.number().min(LIMITS.minPaceS100).max(LIMITS.maxPaceS100).nullable(),
    z.array(lapSchema),
  ])
  .transform(([, programStepIndex, targetPaceS100, laps]): SetSegment => ({
    kind: 'set',
    programStepIndex,
    targetPaceS100,
    laps,
  }));

const restSchema = z
  .tuple([z.literal(SEGMENT_CODES.rest), stepIndexSchema, durationSchema])
  .transform(([, programStepIndex, durationS]): RestSegment => ({
    kind: 'rest',
    programStepIndex,
    durationS,
  }));

const timeDeltaRunSchema = z.union([
  z.tuple([z.int().min(0), z.int().min(1)]),
  z
    .int()
    .min(0)
    .transform((deltaS): [number, number] => [deltaS, 1]),
]);

const commonFields = { ok: z.literal(true), id: timestampSchema, endTs: timestampSchema };

const poolReplySchema = z
  .object({
    ...commonFields,
    poolLength: z.number().min(MIN_POOL_LENGTH).max(MAX_POOL_LENGTH),
    poolUnit: z.enum(DISTANCE_UNITS),
    programId: recordIdSchema,
    segments: z.array(z.union([setSchema, restSchema])).max(LIMITS.segmentCount),
  })
  .transform(({ ok, id, ...fields }): Recording => ({ ...fields, mode: 'pool', startTs: id }));

const openWaterReplySchema = z
  .object({
    ...commonFields,
    durationS: z.number().min(0).max(LIMITS.durationS),
    style: styleSchema,
    courseId: recordIdSchema,
    pts: z.string().regex(/^[?-~]*$/),
    dt: z
      .array(timeDeltaRunSchema)
      .max(LIMITS.timeDeltaRunCount)
      .refine((runs) => sum(runs, ([deltaS, count]) => deltaS * count) <= LIMITS.durationS),
  })
  .transform(({ ok, id, pts, dt, ...fields }): Recording => ({
    ...fields,
    mode: 'open_water',
    startTs: id,
    encodedTrack: { polyline: pts, timeDeltaRuns: dt },
  }));

/** Parses the reply to `get`. */
export const recordingSchema = z.union([poolReplySchema, openWaterReplySchema]);

/** Checks the limits that apply to totals, which only the imported workout has. */
export function hasValidTotals(workout: Workout): boolean {
  return (
    workout.elapsedDurationS <= LIMITS.durationS &&
    workout.distanceM <= LIMITS.distanceM &&
    sumLaps(listLaps(workout.segments)).lengths <= LIMITS.lengthCount
  );
}
