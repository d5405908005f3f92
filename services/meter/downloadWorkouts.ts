import type { Workout } from '../../domain/entities';
import { SETTINGS_ID } from '../../domain/records';
import { MS_PER_SECOND } from '../../domain/units';
import type { Clock } from '../clock';
import type { LocalDatabase } from '../storage/LocalDatabase';

import type { CommandClient } from './CommandClient';
import { isMeterError } from './MeterError';
import { createGetRequest, INFO_REQUEST, type ListedWorkout, type MeterRequest } from './requests';

export interface DownloadRow extends ListedWorkout {
  status: 'waiting' | 'downloading' | 'saved' | 'unreadable';
  fraction: number;
}

interface DownloadOptions {
  database: LocalDatabase;
  clock: Clock;
  onProgress?: (rows: DownloadRow[]) => void;
}

/** Leaves out the workouts that the phone has, or that the user has deleted. */
export function filterNewWorkouts(
  workouts: ListedWorkout[],
  database: LocalDatabase,
): ListedWorkout[] {
  const knownIds = database.getKnownWorkoutIds();
  return workouts.filter(({ workoutId }) => !knownIds.has(workoutId));
}

/** Stores each workout before requesting the next, and resolves to the unreadable ones. */
export async function downloadWorkouts(
  client: CommandClient,
  workouts: ListedWorkout[],
  { database, clock, onProgress }: DownloadOptions,
): Promise<ListedWorkout[]> {
  let rows = workouts.map((workout): DownloadRow => ({
    ...workout,
    status: 'waiting',
    fraction: 0,
  }));

  function updateRow(workoutId: string, status: DownloadRow['status'], fraction: number): void {
    rows = rows.map((row) => (row.workoutId === workoutId ? { ...row, status, fraction } : row));
    onProgress?.(rows);
  }

  for (const { workoutId, startTs } of workouts) {
    updateRow(workoutId, 'downloading', 0);
    const request = createGetRequest(startTs, {
      serial: client.serial,
      utcOffsetMin: clock.getUtcOffsetMin(startTs * MS_PER_SECOND),
      weightKg: database.cache.getState().settings[SETTINGS_ID]?.weightKg ?? null,
    });
    const workout = await fetchWorkout(client, request, (fraction) =>
      updateRow(workoutId, 'downloading', fraction),
    );
    if (workout) await database.insertWorkout(workout);
    else await markUnreadable(database, workoutId);
    updateRow(workoutId, workout ? 'saved' : 'unreadable', 1);
  }
  return rows.filter(({ status }) => status === 'unreadable');
}

/** Keeps the workout out of the count of new ones. Every later sync still requests it. */
function markUnreadable(database: LocalDatabase, workoutId: string): Promise<void> {
  return database.editPairing((pairing) => ({
    ...pairing,
    unreadableWorkoutIds: [...new Set([...pairing.unreadableWorkoutIds, workoutId])],
  }));
}

/** Null if only this workout is unreadable. A failure of the meter or the link rejects. */
async function fetchWorkout(
  client: CommandClient,
  request: MeterRequest<Workout>,
  onReceiveProgress: (fraction: number) => void,
): Promise<Workout | null> {
  try {
    return await client.sendRequest(request, { onReceiveProgress });
  } catch (error) {
    if (!isMeterError(error, 'no_reply', 'invalid_reply', 'unsupported')) throw error;
    // A timeout is specific to this workout only if the meter still answers another command.
    if (error.kind === 'no_reply') await client.sendRequest(INFO_REQUEST, { maxAttemptCount: 1 });
    return null;
  }
}
