import { type Segment, type Style, STYLES, type Workout } from '../entities';
import { listLaps, sumLaps } from '../laps/lapFigures';
import { roundHalfUp } from '../rounding';
import { decodeTrack } from '../tracks/trackEncoding';
import { buildTrack } from '../tracks/trackFilter';
import { MS_PER_SECOND } from '../units';

import {
  getWorkoutId,
  type OpenWaterRecording,
  type PoolRecording,
  type Recording,
} from './recording';
import { recalculateTotals } from './totals';

/** The share of the lengths that makes a style the style of the whole workout. */
const DOMINANT_STYLE_SHARE = 0.8;

/** What the importing phone knows and the recording does not. */
export interface ImportContext {
  serial: string;
  /** The phone's UTC offset at the start of the swim. */
  utcOffsetMin: number;
  weightKg: number | null;
}

export function importWorkout(recording: Recording, context: ImportContext): Workout {
  const modeFields =
    recording.mode === 'pool' ? getPoolFields(recording) : getOpenWaterFields(recording);
  return recalculateTotals({ ...createEmptyWorkout(recording, context), ...modeFields });
}

function createEmptyWorkout(recording: Recording, context: ImportContext): Workout {
  return {
    id: getWorkoutId(context.serial, recording.startTs),
    serial: context.serial,
    mode: recording.mode,
    startAt: new Date(recording.startTs * MS_PER_SECOND).toISOString(),
    utcOffsetMin: context.utcOffsetMin,
    durationS: 0,
    elapsedDurationS: 0,
    distanceM: 0,
    poolLength: null,
    poolUnit: 'm',
    style: 'mixed',
    calories: 0,
    weightKg: context.weightKg,
    programId: null,
    courseId: null,
    segments: [],
    track: [],
    encodedTrack: null,
    originalRecording: null,
    deleted: false,
    // Not the time of import, so that a later download by a second phone never overwrites an edit.
    updatedAt: new Date(recording.endTs * MS_PER_SECOND).toISOString(),
    exports: {},
    exportDetails: {},
  };
}

function getPoolFields(recording: PoolRecording): Partial<Workout> {
  const { poolLength, poolUnit, programId, segments } = recording;
  return { poolLength, poolUnit, programId, segments, style: getDominantStyle(segments) };
}

function getOpenWaterFields(recording: OpenWaterRecording): Partial<Workout> {
  const { startTs, endTs, style, courseId, encodedTrack } = recording;
  const durationS = roundHalfUp(recording.durationS);
  const track = buildTrack(decodeTrack(encodedTrack), startTs);
  return {
    style,
    courseId,
    encodedTrack,
    track,
    durationS,
    elapsedDurationS: Math.max(durationS, endTs - startTs),
    distanceM: track.at(-1)?.distanceM ?? 0,
  };
}

function getDominantStyle(segments: Segment[]): Style {
  const laps = listLaps(segments);
  const lengthCount = sumLaps(laps).lengths;
  if (lengthCount === 0) return 'mixed';

  const dominantStyle = STYLES.find((style) => {
    const styleLengthCount = sumLaps(laps.filter((lap) => lap.style === style)).lengths;
    return styleLengthCount / lengthCount >= DOMINANT_STYLE_SHARE;
  });
  return dominantStyle ?? 'mixed';
}
