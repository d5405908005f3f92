import type { ExportLink } from '../../domain/entities';
import type { RecordKind, RecordTypes } from '../../domain/records';
import type { SummaryLists } from '../../domain/statistics/summaryLists';

/** The kinds that are small enough to keep in memory whole. */
export type CachedKind = Exclude<RecordKind, 'workouts'>;

/** Records by ID, tombstones included. */
export type CachedRecords = { [Kind in CachedKind]: Record<string, RecordTypes[Kind]> };

export interface RecordReference {
  kind: RecordKind;
  id: string;
}

/** A record whose latest version the server does not have. */
export interface QueueEntry extends RecordReference {
  /** The server refused this version. It is sent again after an edit, a retry or a restart. */
  isRejected: boolean;
}

export interface PullState {
  cursor: string | null;
  /** False until a pull on this phone has reached the last page once. */
  isRestored: boolean;
  exportLinks: ExportLink[];
}

/** What this phone alone knows about the account's meters. It is never synced. */
export interface Pairing {
  activeSerial: string | null;
  deviceIdsBySerial: Record<string, string>;
  /** The workouts whose download to this phone has failed. */
  unreadableWorkoutIds: string[];
}

/** Everything of an account that is held in memory. Full workouts are read on demand. */
export interface AccountData extends CachedRecords, SummaryLists {
  queue: QueueEntry[];
  pullState: PullState;
  pairing: Pairing;
}
