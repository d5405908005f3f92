import { buildLaps } from '../../test/builders/recordBuilders';
import { buildOpenWaterSummary, buildPoolSummary } from '../../test/builders/statisticsBuilders';

import { calculateAveragePace, calculateTotals } from './totals';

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
