import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { LANGUAGES } from '../../domain/entities';
import type { RegionalSettings } from '../../domain/settings';
import { getWeightUnit } from '../../domain/units';

export function getRegionalSettings(): RegionalSettings {
  const locales = getLocales();
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  // The "uk" measurement system counts as metric, because British pools are in metres.
  const units = locales[0].measurementSystem === 'us' ? 'imperial' : 'metric';
  const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.MONDAY;

  return {
    language,
    units,
    weightUnit: getWeightUnit(units),
    firstWeekday: firstWeekday - Weekday.SUNDAY,
  };
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}
