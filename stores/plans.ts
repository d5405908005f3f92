import { greatest } from 'd3-array';

import type { Mode } from '../domain/entities';
import { supportsOpenWater } from '../domain/meter/device';
import { listLiveTransfers, type TransferStatus } from '../domain/meter/transfers';
import { PLAN_MODES, type PlanKind } from '../domain/plans';
import type { RecordTypes } from '../domain/records';
import type { AccountData, CachedRecords } from '../services/storage/AccountData';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

import { selectActiveMeter, selectSentConfig, selectTransferStatus } from './meter/selectors';

const TRANSFER_KINDS = { programs: 'program', courses: 'course' } as const;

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

/** True if the plan is active, but the meter is not known to be in the mode that follows it. */
export function selectNeedsModeSwitch(data: AccountData, kind: PlanKind, id: string): boolean {
  return selectActivePlan(data, kind)?.id === id && selectMeterMode(data) !== PLAN_MODES[kind];
}

/** A meter starts in pool mode. Undefined while its configuration has unsent changes. */
function selectMeterMode(data: AccountData): Mode | undefined {
  const meter = selectActiveMeter(data);
  if (!meter) return undefined;
  const isConfigured = selectTransferStatus(data, 'config', meter.serial).kind !== 'not_sent';
  return isConfigured && supportsOpenWater(meter) ? selectSentConfig(data)?.mode : 'pool';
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
