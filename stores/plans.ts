import { greatest } from 'd3-array';

import { listLiveTransfers } from '../domain/meter/transfers';
import type { Plan, PlanKind } from '../domain/plans';
import type { AccountData } from '../services/storage/AccountData';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

import { selectActiveMeter } from './meter/selectors';

/** The plan that the active meter follows, which is the one sent last, unless it is deleted. */
export function selectActivePlan<Item extends Plan>(
  data: AccountData,
  kind: 'program' | 'course',
  plansById: Record<string, Item>,
): Item | undefined {
  const meter = selectActiveMeter(data);
  if (!meter) return undefined;
  const transfers = listLiveTransfers(data.transfers, meter.serial, kind);
  const lastTransfer = greatest(transfers, ({ sentAt }) => sentAt);
  const plan = lastTransfer && plansById[lastTransfer.recordId];
  return plan?.deleted ? undefined : plan;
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
