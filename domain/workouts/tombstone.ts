import type { Workout } from '../entities';

/** The record of a deleted workout. It keeps no laps and no positions. */
export function createWorkoutTombstone(workout: Workout): Workout {
  return {
    ...workout,
    deleted: true,
    segments: [],
    track: [],
    encodedTrack: null,
    originalRecording: null,
  };
}
