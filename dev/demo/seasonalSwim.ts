import { convertDayToUtcDate, type EpochDay } from '../../domain/calendar';
import type { Recording } from '../../domain/workouts/recording';

import { generateOpenWaterSwim } from './openWaterSwim';
import { generatePoolSwim, type PoolSwimOptions } from './poolSwim';
import type { Random } from './random';
import { calculateBasePaceS100 } from './swimmer';

const SUNDAY = 0;
const WEDNESDAY = 3;
/** June to September, as `getUTCMonth` counts them. */
const LAKE_MONTHS = [5, 6, 7, 8];
/** The first two weeks of November are spent near a 25 yd pool. */
const YARD_POOL_MONTH = 10;
const YARD_POOL_DAY_COUNT = 14;

const MIDWEEK_LAKE_PROBABILITY = 0.3;
const LONG_COURSE_PROBABILITY = 0.7;
const TURN_ERROR_PROBABILITY = 0.06;
const TURN_ERROR_KINDS = ['missed_turn', 'false_turn'] as const;

interface SeasonalSwimOptions {
  day: EpochDay;
  startTs: number;
  /** From 0 at the start of the history to 1 at its end. */
  progress: number;
}

/** A swim in the water that the demo swimmer uses on `day`. */
export function generateSeasonalSwim(
  { day, startTs, progress }: SeasonalSwimOptions,
  random: Random,
): Recording {
  const date = convertDayToUtcDate(day);
  const options = {
    seed: random.sampleUniform(0, 1),
    startTs,
    basePaceS100: calculateBasePaceS100(progress),
  };
  if (isLakeDay(date, random)) return generateOpenWaterSwim(options);

  const hasTurnError = random.sampleBoolean(TURN_ERROR_PROBABILITY);
  return generatePoolSwim({
    ...options,
    ...selectPool(date, random),
    turnError: hasTurnError ? random.sampleItem(TURN_ERROR_KINDS) : undefined,
  });
}

function isLakeDay(date: Date, random: Random): boolean {
  if (!LAKE_MONTHS.includes(date.getUTCMonth())) return false;
  if (date.getUTCDay() === WEDNESDAY) return random.sampleBoolean(MIDWEEK_LAKE_PROBABILITY);
  return date.getUTCDay() === SUNDAY;
}

function selectPool(date: Date, random: Random): Pick<PoolSwimOptions, 'poolLength' | 'poolUnit'> {
  if (date.getUTCMonth() === YARD_POOL_MONTH && date.getUTCDate() <= YARD_POOL_DAY_COUNT) {
    return { poolLength: 25, poolUnit: 'yd' };
  }
  const isLongCourse = date.getUTCDay() === SUNDAY && random.sampleBoolean(LONG_COURSE_PROBABILITY);
  return { poolLength: isLongCourse ? 50 : 25, poolUnit: 'm' };
}
