import type { TFunction } from 'i18next';

import {
  convertDayToUtcDate,
  type EpochDay,
  getLocalDay,
  getWallClockDate,
  type ZonedTime,
} from '../domain/calendar';
import type { Language } from '../domain/entities';
import { type Clock, getZonedTime } from '../services/clock';

const DATE_STYLES = {
  /** "Friday, Sep 11" */
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  /** "Fri, Sep 11" */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "Sep 11" */
  short: { month: 'short', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

interface DateFormatterOptions {
  t: TFunction;
  language: Language;
  clock: Clock;
  today: EpochDay;
  is24Hour: boolean;
}

export class DateFormatter {
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(private readonly options: DateFormatterOptions) {}

  /** Any fields of a date, such as `{ month: 'narrow' }` for a chart's axis. */
  formatDayFields(day: EpochDay, fields: Intl.DateTimeFormatOptions): string {
    return this.formatUtcDate(convertDayToUtcDate(day), fields);
  }

  /** `formatDayFields` with an initial capital, which Spanish months and weekdays lack. */
  formatDayTitle(day: EpochDay, fields: Intl.DateTimeFormatOptions): string {
    const text = this.formatDayFields(day, fields);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  /** Adds the year when it is not that of `contextDay`, a date that the reader already knows. */
  formatDay(day: EpochDay, style: DateStyle = 'medium', contextDay = this.options.today): string {
    const isYearKnown = getYear(day) === getYear(contextDay);
    const fields = DATE_STYLES[style];
    return this.formatDayFields(day, isYearKnown ? fields : { ...fields, year: 'numeric' });
  }

  /** "Today", "Yesterday", or the date. */
  formatRelativeDay(day: EpochDay, style: DateStyle = 'medium', contextDay?: EpochDay): string {
    const { t, today } = this.options;
    if (day === today) return t('common.today');
    if (day === today - 1) return t('common.yesterday');
    return this.formatDay(day, style, contextDay);
  }

  /** "Aug 31 – Sep 6". Inside another year: "Aug 26 – Sep 1, 2024" or "Sep 2 – 8, 2024". */
  formatDayRange(firstDay: EpochDay, lastDay: EpochDay): string {
    const { t, today } = this.options;
    const year = getYear(lastDay);
    if (year !== getYear(firstDay) || year === getYear(today)) {
      return t('common.dayRange', {
        first: this.formatDay(firstDay, 'short'),
        last: this.formatDay(lastDay, 'short'),
      });
    }

    const firstDate = convertDayToUtcDate(firstDay);
    const lastDate = convertDayToUtcDate(lastDay);
    if (firstDate.getUTCMonth() === lastDate.getUTCMonth()) {
      return t('common.dayRangeInMonth', {
        first: firstDate.getUTCDate(),
        last: lastDate.getUTCDate(),
        month: this.formatUtcDate(lastDate, { month: 'short' }),
        year,
      });
    }
    return t('common.dayRangeInYear', {
      first: this.formatDayFields(firstDay, DATE_STYLES.short),
      last: this.formatDayFields(lastDay, DATE_STYLES.short),
      year,
    });
  }

  /** "7:05" or "7:05 AM", as the phone is set. */
  formatTimeOfDay(time: ZonedTime): string {
    const hourCycle = this.options.is24Hour ? 'h23' : 'h12';
    const text = this.formatUtcDate(getWallClockDate(time), {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle,
    });
    return text.replace(/^0(?=\d)/, '');
  }

  /** "Today, 7:05" */
  formatDayAndTime(time: ZonedTime): string {
    return this.options.t('common.dayAndTime', {
      day: this.formatRelativeDay(getLocalDay(time), 'short'),
      time: this.formatTimeOfDay(time),
    });
  }

  /** An ISO timestamp in the phone's time zone: "Today, 7:52". */
  formatTimestamp(timestamp: string): string {
    return this.formatDayAndTime(getZonedTime(this.options.clock, Date.parse(timestamp)));
  }

  /** `formatTimestamp` for the middle of a sentence: "today, 7:52", "Sep 9, 7:52". */
  formatInlineTimestamp(timestamp: string): string {
    const { t } = this.options;
    return this.formatTimestamp(timestamp)
      .replace(t('common.today'), (word) => word.toLowerCase())
      .replace(t('common.yesterday'), (word) => word.toLowerCase());
  }

  private formatUtcDate(date: Date, fields: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(fields);
    let dateFormat = this.dateFormats.get(cacheKey);
    if (!dateFormat) {
      dateFormat = new Intl.DateTimeFormat(this.options.language, { ...fields, timeZone: 'UTC' });
      this.dateFormats.set(cacheKey, dateFormat);
    }
    return dateFormat.format(date);
  }
}

function getYear(day: EpochDay): number {
  return convertDayToUtcDate(day).getUTCFullYear();
}
