import type { PoolWorkout } from '../../../domain/entities';
import type { AnalyzedLap } from '../../../domain/laps/poolAnalysis';
import type { TurnError } from '../../../domain/laps/turnErrors';

/** A sheet keeps the version of the workout that it was opened on, which its lap indexes refer to. */
export type SheetRequest = { workout: PoolWorkout } & (
  | { kind: 'lapMenu' | 'merge' | 'split' | 'lengths' | 'style'; lap: AnalyzedLap }
  | { kind: 'turnError'; turnError: TurnError }
  | { kind: 'poolLength' }
);
