import type { DistanceUnit, EncodedTrack, Segment, Style } from '../entities';

interface RecordingTimes {
  /** Unix seconds. Also the workout's ID on the meter. */
  startTs: number;
  /** Unix seconds. */
  endTs: number;
}

export interface PoolRecording extends RecordingTimes {
  mode: 'pool';
  poolLength: number;
  poolUnit: DistanceUnit;
  programId: string | null;
  segments: Segment[];
}

export interface OpenWaterRecording extends RecordingTimes {
  mode: 'open_water';
  durationS: number;
  style: Style;
  courseId: string | null;
  encodedTrack: EncodedTrack;
}

/** A swim as the meter recorded it, before it is imported as a `Workout`. */
export type Recording = PoolRecording | OpenWaterRecording;

/** The same on every phone, so that two downloads of one swim make one workout. */
export function getWorkoutId(serial: string, startTs: number): string {
  return `${serial}-${startTs}`;
}
