import { sort, sum } from 'd3-array';
import { z } from 'zod';

import { DISTANCE_UNITS, type Segment, STYLES } from '../../domain/entities';
import { MAX_POOL_LENGTH, MIN_POOL_LENGTH } from '../../domain/pool';
import { encodeTrack } from '../../domain/tracks/trackEncoding';
import { MS_PER_SECOND } from '../../domain/units';
import type { OpenWaterRecording, PoolRecording, Recording } from '../../domain/workouts/recording';

const startAtSchema = z.iso.datetime({ offset: true });
const secondsSchema = z.number().nonnegative();

const intervalSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('length'),
    style: z.enum(STYLES),
    durationS: secondsSchema,
    strokes: z.int().nonnegative(),
  }),
  z.object({ kind: z.literal('rest'), durationS: secondsSchema }),
]);

const poolFileSchema = z.object({
  mode: z.literal('pool'),
  startAt: startAtSchema,
  poolLength: z.number().min(MIN_POOL_LENGTH).max(MAX_POOL_LENGTH),
  poolUnit: z.enum(DISTANCE_UNITS),
  intervals: z.array(intervalSchema),
});

const openWaterFileSchema = z.object({
  mode: z.literal('open_water'),
  startAt: startAtSchema,
  track: z.array(z.tuple([secondsSchema, z.number(), z.number()])),
});

const fileSchema = z.discriminatedUnion('mode', [poolFileSchema, openWaterFileSchema]);

/** Converts the text of a recording file (see docs/meter-protocol.md) to what a meter would store. */
export function parseRecordingFile(text: string): Recording {
  const file = fileSchema.parse(JSON.parse(text));
  const startTs = Math.floor(Date.parse(file.startAt) / MS_PER_SECOND);
  return file.mode === 'pool'
    ? convertPoolFile(file, startTs)
    : convertOpenWaterFile(file, startTs);
}

function convertPoolFile(file: z.infer<typeof poolFileSchema>, startTs: number): PoolRecording {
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
function groupIntervals(intervals: z.infer<typeof intervalSchema>[]): Segment[] {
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
  file: z.infer<typeof openWaterFileSchema>,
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
