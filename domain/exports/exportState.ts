import type { ExportLink, ExportPlatform, Workout } from '../entities';

/** In display order. */
const EXPORT_PLATFORMS = ['strava', 'intervals_icu'] as const satisfies ExportPlatform[];

type FailureReason = NonNullable<Workout['exportDetails'][string]['failureReason']>;

export type LinkState = ExportLink['status'] | 'disconnected';

/** `edited` is a done export followed by an edit, which need not have changed any figure. */
export type ExportState =
  'not_backed_up' | 'not_sent' | 'pending' | 'done' | 'edited' | FailureReason;

export function getLinkState(links: ExportLink[], platform: ExportPlatform): LinkState {
  return links.find((link) => link.platform === platform)?.status ?? 'disconnected';
}

export function getExportState(
  workout: Workout,
  platform: ExportPlatform,
  { isBackedUp }: { isBackedUp: boolean },
): ExportState {
  const status = workout.exports[platform];
  const detail = workout.exportDetails[platform];

  // The backup of a new workout queues its exports, so there is nothing to send before it.
  if (status === undefined) return isBackedUp ? 'not_sent' : 'not_backed_up';
  if (status === 'pending') return 'pending';
  if (status === 'failed') return detail?.failureReason ?? 'unavailable';
  return detail?.workoutUpdatedAt === workout.updatedAt ? 'done' : 'edited';
}

/** The platforms of `links` and `otherPlatforms`, without those that only a newer app knows. */
export function listPlatforms(
  links: ExportLink[],
  otherPlatforms: string[] = [],
): ExportPlatform[] {
  const platforms = new Set([...links.map(({ platform }) => platform), ...otherPlatforms]);
  return EXPORT_PLATFORMS.filter((platform) => platforms.has(platform));
}
