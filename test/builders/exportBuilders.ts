import type { ExportLink, ExportPlatform, Workout } from '../../domain/entities';

type ExportResult = 'pending' | 'done' | 'link_expired' | 'rejected' | 'unavailable';

export function buildLink(overrides: Partial<ExportLink> = {}): ExportLink {
  return { platform: 'strava', status: 'connected', expiresAt: null, ...overrides };
}

/** `workout` with the export fields that the server gives it for `result`. */
export function addExport(
  workout: Workout,
  result: ExportResult,
  platform: ExportPlatform = 'strava',
): Workout {
  const isFailed = result !== 'pending' && result !== 'done';
  const detail = {
    failureReason: isFailed ? result : null,
    workoutUpdatedAt: result === 'done' ? workout.updatedAt : null,
  };
  return {
    ...workout,
    exports: { ...workout.exports, [platform]: isFailed ? 'failed' : result },
    exportDetails: { ...workout.exportDetails, [platform]: detail },
  };
}
