import { parse } from 'papaparse';

import type { Language } from '../domain/entities';
import { createCsvLocale } from '../screens/exports/createCsvLocale';
import { createI18n } from '../utils/i18n';

export function buildCsvLocale(language: Language = 'en') {
  return createCsvLocale(createI18n(language).t);
}

/** One object for each row, by header. */
export function parseCsvRows(csv: string) {
  return parse<Record<string, string>>(csv, { header: true, delimiter: ',' }).data;
}
