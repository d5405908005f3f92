import { buildLaps } from '../../test/builders/recordBuilders';
import {
  buildOpenWaterSummary,
  buildPoolSummary,
  buildSummaryLists,
  FREE_25_M,
  parseRange,
  STATISTICS_SETTINGS,
} from '../../test/builders/statisticsBuilders';

import { calculateImprovement, calculateTrend } from './trends';

const OPTIONS = {
  category: FREE_25_M,
  measure: 'pace',
  periodKind: 'year',
  range: parseRange('2025-03-01', '2026-12-31'),
  settings: STATISTICS_SETTINGS,
};

function listValues(summaries, overrides = {}) {
  return calculateTrend(buildSummaryLists(summaries), { ...OPTIONS, ...overrides }).points.map(
    ({ value }) => value,
  );
}

describe('calculateTrend', () => {
  it('keeps the slot of a month without swims', () => {
    const summaries = [buildPoolSummary('2026-03-02'), buildPoolSummary('2026-01-05')];

    expect(calculateTrend(buildSummaryLists(summaries), OPTIONS).points).toMatchObject([
      { slotIndex: 0 },
      { slotIndex: 2 },
    ]);
  });

  it("averages a month's pace as total time over total distance", () => {
    const summaries = [
      buildPoolSummary('2026-03-04', buildLaps(4, { durationS: 20 })),
      buildPoolSummary('2026-03-02', buildLaps(36)),
    ];

    expect(listValues(summaries)).toEqual([116]);
  });

  it('gives SWOLF per length, whatever the size of the laps', () => {
    const laps = buildLaps(4, { lengths: 2, durationS: 61, strokes: 31 });

    expect(listValues([buildPoolSummary('2026-03-02', laps)], { measure: 'swolf' })).toEqual([46]);
  });

  it.each([
    ['kick laps', buildLaps(4, { durationS: 50, strokes: 0 }), {}],
    ['other styles', buildLaps(4, { durationS: 50, style: 'breast' }), {}],
    ['other pool lengths', buildLaps(4, { durationS: 50 }), { poolLength: 50 }],
  ])('leaves out %s', (_description, laps, pool) => {
    const summaries = [buildPoolSummary('2026-03-04', laps, pool), buildPoolSummary('2026-03-02')];

    expect(listValues(summaries)).toEqual([120]);
  });

  it("gives a yard pool's pace per 100 yd in metric units too", () => {
    const venue = { poolLength: 25, poolUnit: 'yd' };
    const summaries = [buildPoolSummary('2026-03-02', buildLaps(4), venue)];

    expect(listValues(summaries, { category: { style: 'free', venue } })).toEqual([120]);
  });

  it("gives open water pace in the user's units", () => {
    const category = { style: 'free', venue: 'open_water' };
    const settings = { ...STATISTICS_SETTINGS, units: 'imperial' };

    expect(listValues([buildOpenWaterSummary('2026-07-05')], { category, settings })).toEqual([
      109.7,
    ]);
  });

  it.each([
    { periodKind: 'week', firstDate: '2025-03-01', unit: 'week', slotCount: 12 },
    { periodKind: 'month', firstDate: '2025-03-01', unit: 'month', slotCount: 6 },
    { periodKind: 'year', firstDate: '2025-03-01', unit: 'month', slotCount: 12 },
    { periodKind: 'all', firstDate: '2025-03-01', unit: 'month', slotCount: 22 },
    { periodKind: 'all', firstDate: '2026-11-01', unit: 'week', slotCount: 12 },
    { periodKind: 'year', firstDate: '2026-12-20', unit: 'day', slotCount: 12 },
    { periodKind: 'week', firstDate: '2026-12-31', unit: 'day', slotCount: 7 },
  ])(
    'has $slotCount slots of a $unit for period $periodKind and swims since $firstDate',
    ({ periodKind, firstDate, ...expected }) => {
      const range = parseRange(firstDate, '2026-12-31');

      const { unit, slots } = calculateTrend(buildSummaryLists([]), {
        ...OPTIONS,
        periodKind,
        range,
      });

      expect({ unit, slotCount: slots.length }).toEqual(expected);
    },
  );
});

describe('calculateImprovement', () => {
  it.each([
    [0, null],
    [1, -4],
    [2, 6.4],
  ])('compares point %d with the first point as %s', (pointIndex, expected) => {
    const summaries = [
      buildPoolSummary('2026-09-07', buildLaps(4, { durationS: 28.4 })),
      buildPoolSummary('2026-05-04', buildLaps(4, { durationS: 31 })),
      buildPoolSummary('2026-01-05'),
    ];
    const trend = calculateTrend(buildSummaryLists(summaries), OPTIONS);

    expect(calculateImprovement(trend, trend.points[pointIndex])).toBe(expected);
  });
});
