import { sort } from 'd3-array';
import * as v from 'valibot';

import { COORDINATE_FRACTION_DIGITS } from '../../domain/courses/limits';
import type { Course, DeviceConfig, Meter, Mode, Program, Workout } from '../../domain/entities';
import type { ConfigValues } from '../../domain/meter/config';
import { roundHalfUp } from '../../domain/rounding';
import { MS_PER_SECOND } from '../../domain/units';
import { type ImportContext, importWorkout } from '../../domain/workouts/importWorkout';
import { getWorkoutId } from '../../domain/workouts/recording';

import { createIntegerSchema, timestampSchema } from './numberSchemas';
import { hasValidTotals, recordingSchema } from './recordingSchema';

export type ProgramPayload = Pick<Program, 'id' | 'name' | 'distanceUnit' | 'steps'>;

export interface CoursePayload {
  id: string;
  pts: [lat: number, lon: number][];
}

export type Command =
  | { cmd: 'info' }
  | { cmd: 'config'; data: ConfigValues & { nowTs: number } }
  | { cmd: 'program'; data: ProgramPayload }
  | ({ cmd: 'course' } & CoursePayload)
  | { cmd: 'delete'; id: string }
  | { cmd: 'list' }
  | { cmd: 'get'; id: number }
  | { cmd: 'clear' };

/** A command, with the only reply that counts as its success. */
export interface MeterRequest<Result> {
  command: Command;
  replySchema: v.GenericSchema<unknown, Result>;
}

export type MeterInfo = Pick<Meter, 'model' | 'firmware' | 'battery' | 'flashFreePct'>;

export interface ListedWorkout {
  workoutId: string;
  startTs: number;
  mode: Mode;
  sizeBytes: number;
}

/** Strict, so that the reply to `list` or `get` is never accepted as an acknowledgement. */
const acknowledgementSchema = v.strictObject({ ok: v.literal(true) });
const percentageSchema = createIntegerSchema(0, 100);

export const INFO_REQUEST: MeterRequest<MeterInfo> = {
  command: { cmd: 'info' },
  replySchema: v.pipe(
    v.object({
      model: v.picklist(['full', 'pool_only']),
      fw: v.pipe(v.string(), v.regex(/^[ -~]{0,40}$/)),
      batt: percentageSchema,
      flash: percentageSchema,
    }),
    v.transform(({ model, fw, batt, flash }) => ({
      model,
      firmware: fw,
      battery: batt,
      flashFreePct: flash,
    })),
  ),
};

export const CLEAR_REQUEST: MeterRequest<unknown> = {
  command: { cmd: 'clear' },
  replySchema: acknowledgementSchema,
};

export function createConfigRequest(config: DeviceConfig, nowMs: number): MeterRequest<unknown> {
  const { serial, updatedAt, ...values } = config;
  const data = { ...values, nowTs: Math.floor(nowMs / MS_PER_SECOND) };
  return { command: { cmd: 'config', data }, replySchema: acknowledgementSchema };
}

export function createProgramRequest(program: Program): MeterRequest<unknown> {
  const { deleted, updatedAt, ...data } = program;
  return { command: { cmd: 'program', data }, replySchema: acknowledgementSchema };
}

export function createCourseRequest({ id, waypoints }: Course): MeterRequest<unknown> {
  const pts: CoursePayload['pts'] = waypoints.map(({ lat, lon }) => [
    roundHalfUp(lat, COORDINATE_FRACTION_DIGITS),
    roundHalfUp(lon, COORDINATE_FRACTION_DIGITS),
  ]);
  return { command: { cmd: 'course', id, pts }, replySchema: acknowledgementSchema };
}

export function createDeleteRequest(courseId: string): MeterRequest<unknown> {
  return { command: { cmd: 'delete', id: courseId }, replySchema: acknowledgementSchema };
}

const listReplySchema = v.object({
  ok: v.literal(true),
  workouts: v.array(
    v.strictTuple([timestampSchema, v.picklist(['pool', 'open_water']), createIntegerSchema(0)]),
  ),
});

/** The result is oldest first, whatever the order of the workouts in the flash. */
export function createListRequest(serial: string): MeterRequest<ListedWorkout[]> {
  const replySchema = v.pipe(
    listReplySchema,
    v.transform(({ workouts }) =>
      sort(workouts, ([startTs]) => startTs).map(([startTs, mode, sizeBytes]) => ({
        workoutId: getWorkoutId(serial, startTs),
        startTs,
        mode,
        sizeBytes,
      })),
    ),
  );
  return { command: { cmd: 'list' }, replySchema };
}

/** The import is part of the schema, so a recording that cannot be imported is an invalid reply. */
export function createGetRequest(startTs: number, context: ImportContext): MeterRequest<Workout> {
  const replySchema = v.pipe(
    recordingSchema,
    v.check((recording) => recording.startTs === startTs, `id must be ${startTs}`),
    v.transform((recording) => importWorkout(recording, context)),
    v.check(hasValidTotals, "The totals must be within the server's limits"),
  );
  return { command: { cmd: 'get', id: startTs }, replySchema };
}
