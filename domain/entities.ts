import type { components } from '../services/api/schema';

/** The synced entities, exactly as a pull returns them. The server's schemas define them. */
type ChangePage = components['schemas']['ChangePage'];

export type Workout = ChangePage['workouts'][number];
export type PoolWorkout = Workout & { mode: 'pool'; poolLength: number };
export type Segment = Workout['segments'][number];
export type SetSegment = Extract<Segment, { kind: 'set' }>;
export type RestSegment = Extract<Segment, { kind: 'rest' }>;
export type Lap = SetSegment['laps'][number];
export type TrackPoint = Workout['track'][number];
export type EncodedTrack = NonNullable<Workout['encodedTrack']>;
export type Mode = Workout['mode'];
export type Style = Workout['style'];
export type DistanceUnit = Workout['poolUnit'];

export type Program = ChangePage['programs'][number];
export type Step = Program['steps'][number];

export type Course = ChangePage['courses'][number];
export type Coordinate = Course['waypoints'][number];

export type Meter = ChangePage['meters'][number];
export type DeviceConfig = ChangePage['configs'][number];
export type Transfer = ChangePage['transfers'][number];

export type Settings = NonNullable<ChangePage['settings']>;
export type Language = Settings['language'];
export type UnitSystem = Settings['units'];

export type ExportLink = ChangePage['exportLinks'][number];
export type ExportPlatform = ExportLink['platform'];

export const STYLES = ['free', 'back', 'breast', 'fly', 'mixed'] as const satisfies Style[];
export const LANGUAGES = ['en', 'ja', 'es'] as const satisfies Language[];
export const DISTANCE_UNITS = ['m', 'yd'] as const satisfies DistanceUnit[];

export function isPoolWorkout(workout: Workout): workout is PoolWorkout {
  return workout.mode === 'pool' && workout.poolLength !== null;
}
