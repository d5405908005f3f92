import type { PlanKind } from '../domain/plans';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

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
