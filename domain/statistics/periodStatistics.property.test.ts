import { sum } from 'd3-array';
import fc from 'fast-check';

import {
  buildDatedOpenWaterWorkout,
  buildSummaryLists,
  parseDay,
  STATISTICS_SETTINGS,
} from '../../test/builders/statisticsBuilders';
import { poolWorkoutArbitrary } from '../../test/builders/workoutBuilders';
import { STYLES } from '../entities';
import { calculateCalories } from '../workouts/calories';
import { summarizeWorkout } from '../workouts/summary';

import { METRICS } from './metrics';
import { getHistoryRange, getPeriod, PERIOD_KINDS } from './periods';
import { calculatePeriodStatistics } from './periodStatistics';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 1440;

/** Year ends, a leap day, and daylight saving changes in America, Europe and Australia. */
const BOUNDARY_DATES = [
  '2024-01-01',
  '2025-01-01',
  '2024-03-01',
  '2024-03-10',
  '2024-03-31',
  '2024-10-06',
  '2024-10-27',
  '2024-11-03',
];
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'Europe/Madrid',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

/** Swedish dates read "2024-03-31 03:00", which `Date` parses. */
const WALL_CLOCK_FORMATS = TIME_ZONES.map(
  (timeZone) => new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

const WORKOUTS = [
  ...fc.sample(poolWorkoutArbitrary, { seed: 1, numRuns: 20 }),
  ...STYLES.map((style) => buildDatedOpenWaterWorkout('2024-01-01', { style })),
];

const swimArbitrary = fc.record({
  workout: fc.constantFrom(...WORKOUTS),
  shiftMin: fc.oneof(
    fc.integer({ min: -MINUTES_PER_DAY, max: MINUTES_PER_DAY }),
    fc.integer({ min: -35 * MINUTES_PER_DAY, max: 35 * MINUTES_PER_DAY }),
  ),
  wallClockFormat: fc.constantFrom(...WALL_CLOCK_FORMATS),
});

/** Moves a workout to `shiftMin` after `date`, and gives its local day according to `Intl`. */
function moveSwim({ workout, shiftMin, wallClockFormat }, date) {
  const startMs = Date.parse(date) + shiftMin * MS_PER_MINUTE;
  const wallClock = `${wallClockFormat.format(startMs)}Z`;
  const utcOffsetMin = (Date.parse(wallClock) - startMs) / MS_PER_MINUTE;
  return {
    workout: { ...workout, startAt: new Date(startMs).toISOString(), utcOffsetMin },
    localDay: parseDay(wallClock),
  };
}

/** A period's statistics, with the total that its full workouts give. */
const caseArbitrary = fc
  .record({
    swims: fc.array(swimArbitrary, { minLength: 4, maxLength: 8 }),
    kind: fc.constantFrom(...PERIOD_KINDS),
    date: fc.constantFrom(...BOUNDARY_DATES),
    metric: fc.constantFrom(...METRICS),
    firstWeekday: fc.nat(6),
  })
  .map(({ swims, kind, date, metric, firstWeekday }) => {
    const today = parseDay(date);
    const movedSwims = swims.map((swim) => moveSwim(swim, date));
    const summaries = movedSwims.map(({ workout }) => summarizeWorkout(workout));
    const period = getPeriod(kind, today, getHistoryRange(summaries, today), firstWeekday);
    const settings = { ...STATISTICS_SETTINGS, firstWeekday };
    const periodSwims = movedSwims.filter(
      ({ localDay }) =>
        kind === 'all' || (localDay >= period.startDay && localDay <= period.endDay),
    );
    return {
      statistics: calculatePeriodStatistics(buildSummaryLists(summaries), {
        period,
        metric,
        today,
        settings,
      }),
      expectedSwimCount: periodSwims.length,
      expectedTotal: sum(periodSwims, ({ workout }) =>
        metric === 'calories' ? calculateCalories(workout, null) : workout[metric],
      ),
    };
  });

describe('calculatePeriodStatistics across time zones, daylight saving and year ends', () => {
  it('has buckets that sum to the period', () => {
    const property = fc.property(caseArbitrary, ({ statistics, expectedTotal }) => {
      expect(sum(statistics.buckets, ({ value }) => value)).toBeCloseTo(expectedTotal);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('has styles that sum to the period', () => {
    const property = fc.property(caseArbitrary, ({ statistics, expectedTotal }) => {
      expect(sum(statistics.styleShares, ({ value }) => value)).toBeCloseTo(expectedTotal);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('has style percentages that sum to 100', () => {
    const property = fc.property(caseArbitrary, ({ statistics, expectedTotal }) => {
      fc.pre(expectedTotal > 0);
      expect(sum(statistics.styleShares, ({ percent }) => percent)).toBe(100);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('counts each swim of the period in exactly one bucket', () => {
    const property = fc.property(caseArbitrary, ({ statistics, expectedSwimCount }) => {
      expect(sum(statistics.buckets, ({ swimCount }) => swimCount)).toBe(expectedSwimCount);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
