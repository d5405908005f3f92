import type { Clock } from '../clock';
import type { LocalDatabase } from '../storage/LocalDatabase';

import { type CommandClient, isRetryableError, MAX_ATTEMPT_COUNT } from './CommandClient';
import { downloadWorkouts, filterNewWorkouts } from './downloadWorkouts';
import { CLEAR_REQUEST, createListRequest } from './requests';

interface EraseOptions {
  database: LocalDatabase;
  clock: Clock;
  /** The unreadable workouts whose loss the user has confirmed. */
  discardedWorkoutIds: string[];
  onBeforeClear: () => Promise<void>;
}

/**
 * Sends `clear` only directly after a listing in which every workout is stored or discarded, so a
 * workout recorded since the confirmation is downloaded first. If that one is unreadable, nothing
 * is erased.
 */
export async function eraseFlash(
  client: CommandClient,
  { database, clock, discardedWorkoutIds, onBeforeClear }: EraseOptions,
): Promise<'erased' | 'blocked'> {
  let attemptCount = 0;
  while (true) {
    const listedWorkouts = await client.sendRequest(createListRequest(client.serial));
    const newWorkouts = filterNewWorkouts(listedWorkouts, database).filter(
      ({ workoutId }) => !discardedWorkoutIds.includes(workoutId),
    );
    if (newWorkouts.length > 0) {
      const unreadableWorkouts = await downloadWorkouts(client, newWorkouts, { database, clock });
      if (unreadableWorkouts.length > 0) return 'blocked';
      continue;
    }

    await onBeforeClear();
    try {
      attemptCount += 1;
      // The client's own retries would repeat `clear` without a new listing.
      await client.sendRequest(CLEAR_REQUEST, { maxAttemptCount: 1 });
      return 'erased';
    } catch (error) {
      if (!isRetryableError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
