import { useTranslation } from 'react-i18next';

import { useAccount, useAccountData, useSettings } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import type { Workout } from '../../domain/entities';
import { type FileFormat, getWorkoutFileMetadata } from '../../domain/exports/fileMetadata';
import { buildGpx } from '../../domain/exports/gpx';
import { buildWorkoutCsv } from '../../domain/exports/workoutCsv';
import type { SharedFile } from '../../services/Services';
import { downloadFitFile } from '../../stores/exports';

import { createCsvLocale } from './createCsvLocale';
import { useBackupRejectedToast } from './useBackupRejectedToast';

/** For each format, a function that creates the file and opens the system's share sheet. */
export function useWorkoutSharing(workout: Workout): Record<FileFormat, () => Promise<void>> {
  const { t } = useTranslation();
  const account = useAccount();
  const { shareFile } = useServices();
  const { units } = useSettings();
  const showBackupRejectedToast = useBackupRejectedToast();
  const courseName = useAccountData(({ courses }) =>
    workout.courseId ? courses[workout.courseId]?.name : undefined,
  );
  const trackName = courseName ?? t('workout.titles.open_water');

  function shareContent(format: FileFormat, content: SharedFile['content']): Promise<void> {
    return shareFile({ ...getWorkoutFileMetadata(workout, format), content });
  }

  async function shareFitFile(): Promise<void> {
    const result = await downloadFitFile(account, workout.id);
    if (result === 'backup_rejected') showBackupRejectedToast();
    else await shareContent('fit', result);
  }

  return {
    fit: shareFitFile,
    gpx: () => shareContent('gpx', buildGpx(workout, trackName)),
    csv: () => shareContent('csv', buildWorkoutCsv(workout, units, createCsvLocale(t))),
  };
}
