import type { Recording } from '../../domain/workouts/recording';

/** The same swim, shifted in time so that it ends at `endTs`. */
export function moveRecordingToEnd<Swim extends Recording>(recording: Swim, endTs: number): Swim {
  return { ...recording, startTs: recording.startTs + endTs - recording.endTs, endTs };
}
