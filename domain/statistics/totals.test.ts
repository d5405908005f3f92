import { buildLaps } from '../../test/builders/recordBuilders';
import {
  buildOpenWaterSummary,
  buildPoolSummary,
  parseDay,
} from '../../test/builders/statisticsBuilders';

import { listRecentRanges } from './dayRanges';
import { calculateAveragePace, calculateRangeTotals, calculateTotals } from './totals';

const MONDAY = 1;

it('averages pace as total time over total distance', () => {
  const totals = calculateTotals([
    buildPoolSummary('2026-09-09', buildLaps(4, { durationS: 20 })),
    buildPoolSummary('2026-09-07', buildLaps(36, { durationS: 30 })),
  ]);

  expect(calculateAveragePace(totals, 'm')).toBe(116);
});

it('gives the pace per 100 yd', () => {
  const totals = calculateTotals([
    buildPoolSummary('2026-09-09', buildLaps(40), { poolUnit: 'yd' }),
  ]);

  expect(calculateAveragePace(totals, 'yd')).toBe(120);
});

it('totals recent weeks oldest first, with 0 for a week without a swim', () => {
  const dates = ['2026-09-09', '2026-09-07', '2026-08-30', '2026-08-23'];
  const summaries = dates.map((date) => buildPoolSummary(date));
  const weeks = listRecentRanges('week', 3, parseDay('2026-09-11'), MONDAY);

  expect(calculateRangeTotals(summaries, weeks)).toMatchObject([
    { startDay: parseDay('2026-08-24'), distanceM: 500 },
    { startDay: parseDay('2026-08-31'), distanceM: 0 },
    { startDay: parseDay('2026-09-07'), distanceM: 1000 },
  ]);
});

describe('with a swim without a GPS fix', () => {
  const totals = calculateTotals([
    buildOpenWaterSummary('2026-09-10', { distanceM: 0 }),
    buildPoolSummary('2026-09-09'),
  ]);

  it('counts its time', () => {
    expect(totals.durationS).toBe(1800);
  });

  it('leaves it out of the pace', () => {
    expect(calculateAveragePace(totals, 'm')).toBe(120);
  });
});
