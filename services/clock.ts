import { type EpochDay, getLocalDay, type ZonedTime } from '../domain/calendar';

export interface Clock {
  getNowMs: () => number;
  /** The phone's offset east of UTC at `timestampMs`, daylight saving included. */
  getUtcOffsetMin: (timestampMs: number) => number;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  // Subtracting from 0, unlike negating, never gives -0.
  getUtcOffsetMin: (timestampMs) => 0 - new Date(timestampMs).getTimezoneOffset(),
};

export function getZonedTime(clock: Clock, timestampMs: number): ZonedTime {
  return { timestampMs, utcOffsetMin: clock.getUtcOffsetMin(timestampMs) };
}

export function getToday(clock: Clock): EpochDay {
  return getLocalDay(getZonedTime(clock, clock.getNowMs()));
}
