import { sort, sum } from 'd3-array';
import * as v from 'valibot';

import { DISTANCE_UNITS, type Segment, STYLES } from '../../domain/entities';
import { MAX_POOL_LENGTH, MIN_POOL_LENGTH } from '../../domain/pool';
import { encodeTrack } from '../../domain/tracks/trackEncoding';
import { MS_PER_SECOND } from '../../domain/units';
import type { OpenWaterRecording, PoolRecording, Recording } from '../../domain/workouts/recording';
import { createIntegerSchema, createRangeSchema } from '../../services/meter/numberSchemas';

const startAtSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(isValidTimestamp, 'The date must exist, and the offset must be Z or ±hh:mm'),
);
const secondsSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

const intervalSchema = v.variant('kind', [
  v.object({
    kind: v.literal('length'),
    style: v.picklist(STYLES),
    durationS: secondsSchema,
    strokes: createIntegerSchema(0),
  }),
  v.object({ kind: v.literal('rest'), durationS: secondsSchema }),
]);

const poolFileSchema = v.object({
  mode: v.literal('pool'),
  startAt: startAtSchema,
  poolLength: createRangeSchema(MIN_POOL_LENGTH, MAX_POOL_LENGTH),
  poolUnit: v.picklist(DISTANCE_UNITS),
  intervals: v.array(intervalSchema),
});

const openWaterFileSchema = v.object({
  mode: v.literal('open_water'),
  startAt: startAtSchema,
  track: v.array(v.strictTuple([secondsSchema, v.number(), v.number()])),
});

const fileSchema = v.variant('mode', [poolFileSchema, openWaterFileSchema]);

/** Converts the text of a recording file (see docs/meter-protocol.md) to what a meter would store. */
export function parseRecordingFile(text: string): Recording {
  const result = v.safeParse(fileSchema, JSON.parse(text), { abortEarly: true });
  if (!result.success) throw new TypeError(v.summarize(result.issues));

  const file = result.output;
  const startTs = Math.floor(Date.parse(file.startAt) / MS_PER_SECOND);
  return file.mode === 'pool'
    ? convertPoolFile(file, startTs)
    : convertOpenWaterFile(file, startTs);
}

/** `isoTimestamp` also accepts 31 February, and offsets that `Date.parse` cannot read. */
function isValidTimestamp(timestamp: string): boolean {
  const [date = ''] = timestamp.split(/[T ]/);
  return !Number.isNaN(Date.parse(timestamp)) && new Date(date).toISOString().startsWith(date);
}

function convertPoolFile(
  file: v.InferOutput<typeof poolFileSchema>,
  startTs: number,
): PoolRecording {
  return {
    mode: 'pool',
    startTs,
    endTs: startTs + Math.round(sum(file.intervals, ({ durationS }) => durationS)),
    poolLength: file.poolLength,
    poolUnit: file.poolUnit,
    programId: null,
    segments: groupIntervals(file.intervals),
  };
}

/** Each length becomes one lap, and consecutive lengths form a set. */
function groupIntervals(intervals: v.InferOutput<typeof intervalSchema>[]): Segment[] {
  const segments: Segment[] = [];
  for (const interval of intervals) {
    if (interval.kind === 'rest') {
      segments.push({ ...interval, programStepIndex: null });
      continue;
    }
    const { style, durationS, strokes } = interval;
    const lap = { style, durationS, strokes, lengths: 1 };
    const lastSegment = segments.at(-1);
    if (lastSegment?.kind === 'set') {
      lastSegment.laps.push(lap);
    } else {
      segments.push({ kind: 'set', programStepIndex: null, targetPaceS100: null, laps: [lap] });
    }
  }
  return segments;
}

function convertOpenWaterFile(
  file: v.InferOutput<typeof openWaterFileSchema>,
  startTs: number,
): OpenWaterRecording {
  const points = sort(file.track, ([offsetS]) => offsetS);
  const fixes = points.map(([offsetS, lat, lon]) => ({ offsetS, lat, lon }));
  const durationS = Math.round(fixes.at(-1)?.offsetS ?? 0);
  return {
    mode: 'open_water',
    startTs,
    endTs: startTs + durationS,
    durationS,
    style: 'free',
    courseId: null,
    encodedTrack: encodeTrack(fixes),
  };
}
