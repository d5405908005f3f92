import { greatest } from 'd3-array';

import type { DeviceConfig } from '../domain/entities';
import { supportsOpenWater } from '../domain/meter/device';
import { listLiveTransfers, type TransferStatus } from '../domain/meter/transfers';
import { PLAN_MODES, type PlanKind } from '../domain/plans';
import type { RecordTypes } from '../domain/records';
import type { AccountData, CachedRecords } from '../services/storage/AccountData';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

import {
  selectActiveMeter,
  selectConfig,
  selectSentConfig,
  selectTransferStatus,
} from './meter/selectors';

const TRANSFER_KINDS = { programs: 'program', courses: 'course' } as const;

/** `unsent_config`: the stored mode suits the plan, but the mode last sent is unknown. */
export type ModeWarning = 'wrong_mode' | 'unsent_config';

/** The plan that the active meter follows, which is the one sent last, unless it is deleted. */
export function selectActivePlan<Kind extends PlanKind>(
  data: AccountData,
  kind: Kind,
): RecordTypes[Kind] | undefined {
  const meter = selectActiveMeter(data);
  if (!meter) return undefined;
  const plansById: CachedRecords[Kind] = data[kind];
  const transfers = listLiveTransfers(data.transfers, meter.serial, TRANSFER_KINDS[kind]);
  const lastTransfer = greatest(transfers, ({ sentAt }) => sentAt);
  const plan = lastTransfer && plansById[lastTransfer.recordId];
  return plan?.deleted ? undefined : plan;
}

export function selectPlanStatus(
  data: AccountData,
  kind: PlanKind,
  id: string,
): TransferStatus['kind'] {
  return selectTransferStatus(data, TRANSFER_KINDS[kind], id).kind;
}

/** Null unless the plan is active. `baseline` is the transfer store's `baselineConfig`. */
export function selectModeWarning(
  data: AccountData,
  kind: PlanKind,
  id: string,
  baseline?: DeviceConfig,
): ModeWarning | null {
  const meter = selectActiveMeter(data);
  if (!meter || selectActivePlan(data, kind)?.id !== id) return null;

  const isConfigured = selectTransferStatus(data, 'config', meter.serial).kind !== 'not_sent';
  // A meter starts in pool mode.
  const knownMode =
    isConfigured && supportsOpenWater(meter) ? selectSentConfig(data, baseline)?.mode : 'pool';
  const mode = knownMode ?? selectConfig(data, meter.serial).mode;
  if (mode !== PLAN_MODES[kind]) return 'wrong_mode';
  return knownMode ? null : 'unsent_config';
}

/**
 * The meter stores send the delete command for a published course, now or at the next connection.
 * The protocol has no such command for a program, which stays on the meter until it is cleared.
 */
export async function deletePlan(
  database: LocalDatabase,
  kind: PlanKind,
  id: string,
): Promise<void> {
  await database.editRecord(kind, id, (stored) => ({ ...stored, deleted: true }));
}
