import type { TFunction } from 'i18next';

import type { CsvLocale } from '../../domain/exports/csv';
import type { HistoryColumn } from '../../domain/exports/historyCsv';
import type { WorkoutColumn } from '../../domain/exports/workoutCsv';

export function createCsvLocale(t: TFunction): CsvLocale<HistoryColumn | WorkoutColumn> {
  return {
    headers: t('exports.csv.headers', { returnObjects: true }),
    modes: t('common.modes', { returnObjects: true }),
    styles: t('common.styles', { returnObjects: true }),
    decimalSeparator: t('exports.csv.decimalSeparator'),
  };
}
