import type { Course, DeviceConfig, Meter, Program, Settings, Transfer, Workout } from './entities';

/** The synced record types, under the keys that a push and a pull use. */
export interface RecordTypes {
  workouts: Workout;
  programs: Program;
  courses: Course;
  meters: Meter;
  configs: DeviceConfig;
  transfers: Transfer;
  settings: Settings;
}

export type RecordKind = keyof RecordTypes;
export type SyncedRecord = RecordTypes[RecordKind];

/** A record as an edit produces it, before it is given its `updatedAt`. */
export type RecordDraft<Kind extends RecordKind> = Omit<RecordTypes[Kind], 'updatedAt'>;

/** An account has one settings record. */
export const SETTINGS_ID = 'settings';

export function getTransferId(transfer: Pick<Transfer, 'serial' | 'kind' | 'recordId'>): string {
  return `${transfer.serial}/${transfer.kind}/${transfer.recordId}`;
}

const ID_GETTERS: { [Kind in RecordKind]: (record: RecordTypes[Kind]) => string } = {
  workouts: (workout) => workout.id,
  programs: (program) => program.id,
  courses: (course) => course.id,
  meters: (meter) => meter.serial,
  configs: (config) => config.serial,
  transfers: getTransferId,
  settings: () => SETTINGS_ID,
};

export function getRecordId<Kind extends RecordKind>(
  kind: Kind,
  record: RecordTypes[Kind],
): string {
  return ID_GETTERS[kind](record);
}

export const RECORD_KINDS = Object.keys(ID_GETTERS) as RecordKind[];
