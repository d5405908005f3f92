import { convertDayToUtcDate, DAYS_PER_WEEK } from '../../domain/calendar';
import { type CalendarUnit, countDays, type DayRange } from '../../domain/statistics/dayRanges';
import { MONTHS_PER_YEAR } from '../../domain/statistics/periods';
import type { Trend } from '../../domain/statistics/trends';
import type { DateFormatter } from '../../utils/DateFormatter';

const MAX_DAYS_PER_MONTH = 31;
/** A longer trend names only its years. */
const MAX_NAMED_MONTH_COUNT = 3 * MONTHS_PER_YEAR;

/** Names a day, a week or part of one, a whole month or a whole year. */
export function formatRangeTitle(range: DayRange, dates: DateFormatter): string {
  const { startDay, endDay } = range;
  const dayCount = countDays(range);
  if (dayCount === 1) return dates.formatDay(startDay);
  if (dayCount <= DAYS_PER_WEEK) return dates.formatDayRange(startDay, endDay);
  if (dayCount > MAX_DAYS_PER_MONTH) return dates.formatDayFields(startDay, { year: 'numeric' });
  return dates.formatDayTitle(startDay, { month: 'long', year: 'numeric' });
}

/** The text under a bar: "Fri", "7–13", "S" or "2026". */
export function formatBucketLabel(
  { startDay, endDay }: DayRange,
  unit: CalendarUnit,
  dates: DateFormatter,
): string {
  if (unit === 'day') return dates.formatDayFields(startDay, { weekday: 'short' });
  if (unit === 'month') return dates.formatDayFields(startDay, { month: 'narrow' });
  if (unit === 'year') return String(convertDayToUtcDate(startDay).getUTCFullYear());
  const days = startDay === endDay ? [startDay] : [startDay, endDay];
  return days.map((day) => convertDayToUtcDate(day).getUTCDate()).join('–');
}

export function formatTrendLabel(
  { startDay }: DayRange,
  { unit, slots }: Trend,
  dates: DateFormatter,
): string | undefined {
  if (unit !== 'month') return dates.formatDayFields(startDay, { month: 'short', day: 'numeric' });
  if (slots.length <= MONTHS_PER_YEAR) return dates.formatDayFields(startDay, { month: 'short' });
  if (slots.length <= MAX_NAMED_MONTH_COUNT) {
    return dates.formatDayFields(startDay, { month: 'short', year: 'numeric' });
  }
  const date = convertDayToUtcDate(startDay);
  return date.getUTCMonth() === 0 ? String(date.getUTCFullYear()) : undefined;
}
