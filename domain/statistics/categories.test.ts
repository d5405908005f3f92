import { buildLaps } from '../../test/builders/recordBuilders';
import {
  buildOpenWaterSummary,
  buildPoolSummary,
  FREE_25_M,
} from '../../test/builders/statisticsBuilders';

import { findDefaultCategory, listStyles, listVenues } from './categories';

describe('listVenues', () => {
  it('lists each metre pool, then each yard pool, then open water', () => {
    const summaries = [
      buildOpenWaterSummary('2026-09-05'),
      buildPoolSummary('2026-09-04', buildLaps(2), { poolUnit: 'yd' }),
      buildPoolSummary('2026-09-03', buildLaps(2), { poolLength: 50 }),
      buildPoolSummary('2026-09-02'),
      buildPoolSummary('2026-09-01'),
    ];

    expect(listVenues(summaries)).toEqual([
      { poolLength: 25, poolUnit: 'm' },
      { poolLength: 50, poolUnit: 'm' },
      { poolLength: 25, poolUnit: 'yd' },
      'open_water',
    ]);
  });
});

describe('listStyles', () => {
  it('leaves out a style that was only kicked', () => {
    const laps = [...buildLaps(2), ...buildLaps(2, { style: 'mixed', strokes: 0 })];

    expect(listStyles([buildPoolSummary('2026-09-01', laps)])).toEqual(['free']);
  });
});

describe('findDefaultCategory', () => {
  it('takes the main style of the most used pool', () => {
    const summaries = [
      buildPoolSummary('2026-09-03', buildLaps(40), { poolLength: 50 }),
      buildPoolSummary('2026-09-02', buildLaps(20, { style: 'breast' })),
      buildPoolSummary('2026-09-01', buildLaps(10)),
    ];

    expect(findDefaultCategory(summaries)).toEqual({ ...FREE_25_M, style: 'breast' });
  });

  it('skips a style that was only kicked', () => {
    const laps = [...buildLaps(2), ...buildLaps(8, { style: 'mixed', strokes: 0 })];

    expect(findDefaultCategory([buildPoolSummary('2026-09-01', laps)])).toEqual(FREE_25_M);
  });

  it('takes open water without a pool swim', () => {
    expect(findDefaultCategory([buildOpenWaterSummary('2026-09-01')])).toEqual({
      style: 'free',
      venue: 'open_water',
    });
  });
});
