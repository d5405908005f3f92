import { DAYS_PER_WEEK } from '../../domain/calendar';
import type { RegionalSettings } from '../../domain/settings';
import { getWeightUnit } from '../../domain/units';
import { getRegionalSettings } from '../../services/native/region';

// In a browser, expo-localization reports no measurement system, first weekday or hour cycle.
// These functions derive them from the browser's locale.

const ISO_MONDAY = 1;

/** `firstDay` runs from 1 (Monday) to 7 (Sunday). Not every browser has the method. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function getBrowserRegionalSettings(): RegionalSettings {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language).maximize();
  const units = locale.region === 'US' ? 'imperial' : 'metric';

  return {
    language: getRegionalSettings().language,
    units,
    weightUnit: getWeightUnit(units),
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? ISO_MONDAY) % DAYS_PER_WEEK,
  };
}

export function isBrowserClock24Hour(): boolean {
  const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  return !timeFormat.resolvedOptions().hour12;
}
