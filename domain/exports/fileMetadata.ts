import { convertDayToUtcDate, type EpochDay, getStartTime, getWallClockDate } from '../calendar';
import type { Workout } from '../entities';

import { formatIsoParts } from './formatIsoParts';

/** Identifies the shared files in the app's cache. */
export const FILE_NAME_PREFIX = 'lanecall-';

const MIME_TYPES = {
  csv: 'text/csv',
  fit: 'application/vnd.ant.fit',
  gpx: 'application/gpx+xml',
};

export type FileFormat = keyof typeof MIME_TYPES;

/** `name` holds no user text, so it is valid on every file system. */
interface FileMetadata {
  name: string;
  mimeType: string;
}

export function getWorkoutFileMetadata(workout: Workout, format: FileFormat): FileMetadata {
  const { date, time } = formatIsoParts(getWallClockDate(getStartTime(workout)));
  return {
    name: `${FILE_NAME_PREFIX}${date}-${time.replace(':', '')}.${format}`,
    mimeType: MIME_TYPES[format],
  };
}

export function getHistoryFileMetadata(today: EpochDay): FileMetadata {
  const { date } = formatIsoParts(convertDayToUtcDate(today));
  return { name: `${FILE_NAME_PREFIX}history-${date}.csv`, mimeType: MIME_TYPES.csv };
}
