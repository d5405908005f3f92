import { range } from 'd3-array';

import { convertDayToUtcDate, type EpochDay } from '../../domain/calendar';
import { MS_PER_SECOND, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../domain/units';
import type { Recording } from '../../domain/workouts/recording';
import { type Clock, getToday } from '../../services/clock';

import { createRandom, type Random } from './random';
import { generateSeasonalSwim } from './seasonalSwim';

const DAYS_PER_MONTH = 365.25 / 12;
/** Larger than any epoch day, so that no two pairs of seed and day share a random sequence. */
const SEED_STRIDE = 100_000;
const MAX_START_DELAY_S = 1200;

/** From Sunday to Saturday. */
const WEEKLY_SCHEDULE = [
  { startHour: 9.5, probability: 0.6 },
  { startHour: 6.75, probability: 0.9 },
  { startHour: 7, probability: 0.08 },
  { startHour: 19, probability: 0.85 },
  { startHour: 7, probability: 0.08 },
  { startHour: 6.75, probability: 0.9 },
  { startHour: 8, probability: 0.05 },
];

/** Inclusive ranges of `MM-DD`. */
const HOLIDAYS = [
  { from: '04-07', to: '04-14' },
  { from: '08-08', to: '08-23' },
  { from: '12-24', to: '12-26' },
];

interface DemoHistoryOptions {
  seed: number;
  clock: Clock;
  monthCount?: number;
}

/**
 * A masters swimmer's finished swims up to the clock's time, oldest first. A swim's start depends
 * only on `seed` and its date, so a later call repeats the same workout IDs.
 */
export function generateDemoHistory({
  seed,
  clock,
  monthCount = 18,
}: DemoHistoryOptions): Recording[] {
  const dayCount = Math.round(monthCount * DAYS_PER_MONTH);
  const firstDay = getToday(clock) - dayCount;

  return range(firstDay, firstDay + dayCount + 1)
    .flatMap((day) => {
      const random = createRandom(seed * SEED_STRIDE + day);
      const startTs = sampleStartTs(day, clock, random);
      if (startTs === null) return [];
      return generateSeasonalSwim({ day, startTs, progress: (day - firstDay) / dayCount }, random);
    })
    .filter(({ endTs }) => endTs * MS_PER_SECOND <= clock.getNowMs());
}

/** Null when the swimmer does not swim on `day`. */
function sampleStartTs(day: EpochDay, clock: Clock, random: Random): number | null {
  const date = convertDayToUtcDate(day);
  const session = WEEKLY_SCHEDULE[date.getUTCDay()];
  if (!session) throw new RangeError(`day must be a valid date, got ${day}`);

  const isScheduled = random.sampleBoolean(session.probability) && !isHoliday(date);
  if (!isScheduled && day !== getToday(clock)) return null;

  const wallClockTs =
    date.getTime() / MS_PER_SECOND +
    session.startHour * SECONDS_PER_HOUR +
    Math.round(random.sampleUniform(0, MAX_START_DELAY_S));
  return wallClockTs - clock.getUtcOffsetMin(wallClockTs * MS_PER_SECOND) * SECONDS_PER_MINUTE;
}

function isHoliday(date: Date): boolean {
  const monthAndDay = date.toISOString().slice('YYYY-'.length, 'YYYY-MM-DD'.length);
  return HOLIDAYS.some(({ from, to }) => monthAndDay >= from && monthAndDay <= to);
}
