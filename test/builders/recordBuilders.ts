import type {
  Course,
  DeviceConfig,
  Lap,
  Meter,
  Program,
  RestSegment,
  SetSegment,
  Step,
  Workout,
} from '../../domain/entities';
import { importWorkout } from '../../domain/workouts/importWorkout';
import type { PoolRecording } from '../../domain/workouts/recording';

export const SERIAL = 'LC-004F21';
/** Friday 2026-09-11, 07:05 UTC. */
export const START_TS = 1_789_110_300;
const UPDATED_AT = '2026-09-01T12:00:00.000Z';

export function buildLap(overrides: Partial<Lap> = {}): Lap {
  return { style: 'free', durationS: 30, strokes: 16, lengths: 1, ...overrides };
}

export function buildLaps(lapCount: number, overrides: Partial<Lap> = {}): Lap[] {
  return Array.from({ length: lapCount }, () => buildLap(overrides));
}

export function buildSet(laps: Lap[], overrides: Partial<SetSegment> = {}): SetSegment {
  return { kind: 'set', programStepIndex: null, targetPaceS100: null, laps, ...overrides };
}

export function buildRest(durationS: number): RestSegment {
  return { kind: 'rest', programStepIndex: null, durationS };
}

/** By default, 20 lengths of a 25 m pool at 30 s each. */
export function buildPoolRecording(overrides: Partial<PoolRecording> = {}): PoolRecording {
  const startTs = overrides.startTs ?? START_TS;
  return {
    mode: 'pool',
    startTs,
    endTs: startTs + 3600,
    poolLength: 25,
    poolUnit: 'm',
    programId: null,
    segments: [buildSet(buildLaps(20))],
    ...overrides,
  };
}

export function buildPoolWorkout(overrides: Partial<PoolRecording> = {}): Workout {
  const recording = buildPoolRecording(overrides);
  return importWorkout(recording, { serial: SERIAL, utcOffsetMin: 0, weightKg: null });
}

export function buildMeter(overrides: Partial<Meter> = {}): Meter {
  return {
    serial: SERIAL,
    model: 'full',
    firmware: '2.4.1',
    name: 'Meter 4F21',
    lastSyncAt: null,
    battery: 82,
    flashFreePct: 64,
    paired: true,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildConfig(overrides: Partial<DeviceConfig> = {}): DeviceConfig {
  return {
    serial: SERIAL,
    mode: 'pool',
    poolLength: 25,
    poolUnit: 'm',
    voiceLanguage: 'en',
    voiceVolume: 7,
    tempoBpm: null,
    announceEvery: 'lap',
    announcementFields: ['time', 'distance'],
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildStep(overrides: Partial<Step> = {}): Step {
  return {
    kind: 'swim',
    target: 'distance',
    value: 100,
    style: 'free',
    paceS100: null,
    repeats: 1,
    restDurationS: null,
    ...overrides,
  };
}

export function buildProgram(overrides: Partial<Program> = {}): Program {
  return {
    id: 'program-1',
    name: 'Threshold 100s',
    distanceUnit: 'm',
    steps: [buildStep()],
    deleted: false,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: 'course-1',
    name: 'North buoys',
    waypoints: [
      { lat: 45, lon: 7 },
      { lat: 45.002, lon: 7 },
      { lat: 45.004, lon: 7 },
    ],
    distanceM: 444.8,
    deleted: false,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}
