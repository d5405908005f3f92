import { buildLaps } from '../../test/builders/recordBuilders';
import { buildPoolSummary, parseDay } from '../../test/builders/statisticsBuilders';

import { aggregateByMonth } from './aggregates';

const SUMMARY = buildPoolSummary('2026-09-30');

it('sums the swims of one month', () => {
  const laps = [...buildLaps(18), ...buildLaps(2, { style: 'fly' })];

  expect(aggregateByMonth([SUMMARY, buildPoolSummary('2026-09-01', laps)])).toMatchObject([
    {
      swimCount: 2,
      distanceM: 1000,
      durationS: 1200,
      styleTotals: { distanceM: { free: 950, fly: 50 }, durationS: { free: 1140, fly: 60 } },
      fullStrokeTotals: { free: { lengths: 38 }, fly: { lengths: 2 } },
    },
  ]);
});

it.each([
  ['in another month', { localDay: parseDay('2026-10-01') }],
  ['in another year', { localDay: parseDay('2025-09-30') }],
  ['of another mode', { mode: 'open_water' }],
  ['with another pool length', { poolLength: 50 }],
  ['with another pool unit', { poolUnit: 'yd' }],
  ['of another style', { style: 'fly' }],
  ['with another weight', { weightKg: 61 }],
  ['without a distance', { distanceM: 0 }],
])('separates a swim %s', (_difference, changes) => {
  expect(aggregateByMonth([SUMMARY, { ...SUMMARY, ...changes }])).toHaveLength(2);
});
