import type { Transfer } from '../../domain/entities';
import { listLiveTransfers } from '../../domain/meter/transfers';
import { getTransferId } from '../../domain/records';
import type { CommandClient } from '../../services/meter/CommandClient';
import { isMeterError } from '../../services/meter/MeterError';
import { createDeleteRequest } from '../../services/meter/requests';
import type { LocalDatabase } from '../../services/storage/LocalDatabase';

import { selectPendingDeletionIds } from './selectors';

export async function deleteCourseFromMeter(
  client: CommandClient,
  database: LocalDatabase,
  courseId: string,
): Promise<void> {
  await client.sendRequest(createDeleteRequest(courseId));
  const transferId = getTransferId({ serial: client.serial, kind: 'course', recordId: courseId });
  const transfer = database.cache.getState().transfers[transferId];
  if (transfer) await markRemoved(database, transfer);
}

export async function sendPendingDeletions(
  client: CommandClient,
  database: LocalDatabase,
): Promise<void> {
  try {
    for (const courseId of selectPendingDeletionIds(database.cache.getState(), client.serial)) {
      await deleteCourseFromMeter(client, database, courseId);
    }
  } catch (error) {
    // A deletion that the meter does not accept stays pending, and must not block a sync.
    if (!isMeterError(error, 'no_reply', 'invalid_reply', 'unsupported', 'full')) throw error;
  }
}

/** Records the effect of `clear`, which keeps only the configuration. */
export async function resetTransfers(database: LocalDatabase, serial: string): Promise<void> {
  const { transfers } = database.cache.getState();
  const erasedTransfers = [
    ...listLiveTransfers(transfers, serial, 'program'),
    ...listLiveTransfers(transfers, serial, 'course'),
  ];
  for (const transfer of erasedTransfers) await markRemoved(database, transfer);
}

async function markRemoved(database: LocalDatabase, transfer: Transfer): Promise<void> {
  await database.editRecord('transfers', getTransferId(transfer), (stored) => ({
    ...stored,
    sentAt: null,
  }));
}
