import { buildLap, buildLaps, buildPoolWorkout } from '../../test/builders/recordBuilders';
import {
  buildOpenWaterSummary,
  buildPoolSummary,
  buildSummaryLists,
  parseDay,
  parseRange,
  STATISTICS_SETTINGS,
} from '../../test/builders/statisticsBuilders';
import { summarizeWorkout } from '../workouts/summary';

import { getPeriod } from './periods';
import { calculatePeriodStatistics } from './periodStatistics';

function calculateStatistics(
  summaries,
  { kind = 'week', date = '2026-09-11', metric = 'distanceM', ...settings } = {},
) {
  const today = parseDay(date);
  const period = getPeriod(kind, today, parseRange(date, date), STATISTICS_SETTINGS.firstWeekday);
  return calculatePeriodStatistics(buildSummaryLists(summaries), {
    period,
    metric,
    today,
    settings: { ...STATISTICS_SETTINGS, ...settings },
  });
}

describe('calculatePeriodStatistics', () => {
  it('keeps a bucket for each day without a swim', () => {
    const { buckets } = calculateStatistics([buildPoolSummary('2026-09-09')]);

    expect(buckets.map(({ value }) => value)).toEqual([0, 0, 500, 0, 0, 0, 0]);
  });

  it("cuts a month's first and last week at the ends of the month", () => {
    const { buckets } = calculateStatistics([], { kind: 'month' });

    expect(buckets).toMatchObject([
      parseRange('2026-09-01', '2026-09-06'),
      parseRange('2026-09-07', '2026-09-13'),
      parseRange('2026-09-14', '2026-09-20'),
      parseRange('2026-09-21', '2026-09-27'),
      parseRange('2026-09-28', '2026-09-30'),
    ]);
  });

  it.each([
    { startAt: '2025-08-24T20:00:00.000Z', utcOffsetMin: 600, kind: 'week', date: '2025-08-25' },
    { startAt: '2024-12-31T23:00:00.000Z', utcOffsetMin: 60, kind: 'month', date: '2025-01-01' },
    { startAt: '2025-01-01T03:00:00.000Z', utcOffsetMin: -480, kind: 'year', date: '2024-12-31' },
  ])(
    'counts $startAt at offset $utcOffsetMin in the $kind of $date',
    ({ kind, date, ...start }) => {
      const summary = summarizeWorkout({ ...buildPoolWorkout(), ...start });

      expect(calculateStatistics([summary], { kind, date }).value).toBe(500);
    },
  );

  it('compares a Friday with the previous week up to its Friday', () => {
    const summaries = [
      buildPoolSummary('2026-09-05', buildLaps(40)),
      buildPoolSummary('2026-09-04'),
    ];

    expect(calculateStatistics(summaries).previousValue).toBe(500);
  });

  it.each([
    { storedKg: 60, currentKg: 90, expected: 498 },
    { storedKg: null, currentKg: 90, expected: 747 },
    { storedKg: null, currentKg: null, expected: 581 },
  ])(
    'counts $expected kcal an hour for stored weight $storedKg and current weight $currentKg',
    ({ storedKg, currentKg, expected }) => {
      const summary = buildOpenWaterSummary('2026-09-09', { durationS: 3600, weightKg: storedKg });

      const { value } = calculateStatistics([summary], { metric: 'calories', weightKg: currentKg });

      expect(value).toBeCloseTo(expected);
    },
  );

  it('counts no calories for a swim without a time', () => {
    const summary = buildPoolSummary('2026-09-07', [buildLap({ durationS: 0 })]);

    const { buckets } = calculateStatistics([summary], { metric: 'calories' });

    expect(buckets[0].valuesByStyle.free).toBe(0);
  });

  it('breaks styles down by lap in the pool and by workout in open water', () => {
    const summaries = [
      buildOpenWaterSummary('2026-09-10', { style: 'breast' }),
      buildPoolSummary('2026-09-09', [...buildLaps(18), ...buildLaps(2, { style: 'fly' })]),
    ];

    expect(calculateStatistics(summaries).styleShares).toEqual([
      { style: 'breast', value: 1000, percent: 67 },
      { style: 'free', value: 450, percent: 30 },
      { style: 'fly', value: 50, percent: 3 },
    ]);
  });
});
