import { useEffect, useState } from 'react';

import type { Workout } from '../domain/entities';

import { useAccount, useAccountData } from './AccountContext';
import { useServices } from './ServicesContext';

export type WorkoutResult =
  | { kind: 'loading' }
  | { kind: 'loaded'; workout: Workout }
  | { kind: 'deleted' }
  | { kind: 'failed'; retryLoad: () => void };

/** Reads a full workout from storage, and again after each change. The old one shows meanwhile. */
export function useWorkout(workoutId: string): WorkoutResult {
  const { database } = useAccount();
  const { crashReporter } = useServices();
  const [result, setResult] = useState<WorkoutResult>({ kind: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  // Every write of a workout replaces its summary object.
  const summary = useAccountData(({ summaries }) => summaries.find(({ id }) => id === workoutId));

  useEffect(() => {
    let isCurrent = true;
    database.readWorkout(workoutId).then(
      (workout) => {
        if (isCurrent) setResult(workout ? { kind: 'loaded', workout } : { kind: 'deleted' });
      },
      (error: unknown) => {
        crashReporter.recordError(error);
        const retryLoad = (): void => setRetryCount(retryCount + 1);
        if (isCurrent) setResult({ kind: 'failed', retryLoad });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [crashReporter, database, retryCount, summary, workoutId]);

  return result;
}
