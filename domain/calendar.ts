const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

export const DAYS_PER_WEEK = 7;

/** A calendar date without a time zone, as whole days since 1970-01-01. */
export type EpochDay = number;

/** An instant, with the UTC offset in force where and when it happened. */
export interface ZonedTime {
  timestampMs: number;
  utcOffsetMin: number;
}

/** A workout belongs to its own local date and time, wherever it is viewed. */
export function getStartTime(workout: { startAt: string; utcOffsetMin: number }): ZonedTime {
  return { timestampMs: Date.parse(workout.startAt), utcOffsetMin: workout.utcOffsetMin };
}

/** A date whose UTC fields show the wall clock of `time`. */
export function getWallClockDate(time: ZonedTime): Date {
  return new Date(time.timestampMs + time.utcOffsetMin * MS_PER_MINUTE);
}

export function getLocalDay(time: ZonedTime): EpochDay {
  return convertUtcDateToDay(getWallClockDate(time));
}

export function convertUtcDateToDay(date: Date): EpochDay {
  return Math.floor(date.getTime() / MS_PER_DAY);
}

export function convertDayToUtcDate(day: EpochDay): Date {
  return new Date(day * MS_PER_DAY);
}

/** The first day of the week that holds `day`. `firstWeekday` 0 is Sunday. */
export function getWeekStartDay(day: EpochDay, firstWeekday: number): EpochDay {
  return day - ((day + EPOCH_WEEKDAY - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}
