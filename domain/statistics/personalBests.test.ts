import { buildLaps } from '../../test/builders/recordBuilders';
import {
  buildOpenWaterSummary,
  buildPoolSummary,
  FREE_25_M,
} from '../../test/builders/statisticsBuilders';

import { findLongestSwims, findPersonalBests, findPersonalBestWorkoutIds } from './personalBests';

/** Eight lengths that the meter counted as nine. */
const FALSE_TURN_LAPS = [
  ...buildLaps(3),
  ...buildLaps(2, { durationS: 15, strokes: 8 }),
  ...buildLaps(4),
];

describe('findPersonalBests', () => {
  it('takes each distance from the swim that was fastest over it', () => {
    const shortSwim = buildPoolSummary('2026-09-09', buildLaps(2, { durationS: 20 }));
    const longSwim = buildPoolSummary('2026-09-07', buildLaps(4));

    expect(findPersonalBests([shortSwim, longSwim], FREE_25_M)).toEqual([
      { effort: { style: 'free', distance: 50, durationS: 40 }, summary: shortSwim },
      { effort: { style: 'free', distance: 100, durationS: 120 }, summary: longSwim },
    ]);
  });

  it('leaves a tied best with the earlier swim', () => {
    const later = buildPoolSummary('2026-09-09', buildLaps(2));
    const earlier = buildPoolSummary('2026-09-07', buildLaps(2));

    expect(findPersonalBests([later, earlier], FREE_25_M)).toMatchObject([{ summary: earlier }]);
  });

  it.each([
    ['pool length', buildLaps(4), { poolLength: 50 }],
    ['pool unit', buildLaps(4), { poolUnit: 'yd' }],
    ['style', buildLaps(4, { style: 'fly' }), {}],
  ])('ignores a swim of another %s', (_difference, laps, pool) => {
    expect(findPersonalBests([buildPoolSummary('2026-09-09', laps, pool)], FREE_25_M)).toEqual([]);
  });
});

describe('findLongestSwims', () => {
  it('finds the longest swim of each mode', () => {
    const openWaterSwim = buildOpenWaterSummary('2026-09-10');
    const longPoolSwim = buildPoolSummary('2026-09-09', buildLaps(30));
    const shortPoolSwim = buildPoolSummary('2026-09-07', buildLaps(20));

    expect(findLongestSwims([openWaterSwim, longPoolSwim, shortPoolSwim])).toEqual([
      longPoolSwim,
      openWaterSwim,
    ]);
  });

  it('leaves a tie with the earlier swim', () => {
    const later = buildPoolSummary('2026-09-09');
    const earlier = buildPoolSummary('2026-09-07');

    expect(findLongestSwims([later, earlier])).toEqual([earlier]);
  });

  it('does not count the length that a false turn added', () => {
    const flaggedSwim = buildPoolSummary('2026-09-09', FALSE_TURN_LAPS);
    const equalSwim = buildPoolSummary('2026-09-07', buildLaps(8));

    expect(findLongestSwims([flaggedSwim, equalSwim])).toEqual([equalSwim]);
  });

  it('keeps a swim that is the longest even without its false turn', () => {
    const flaggedSwim = buildPoolSummary('2026-09-09', FALSE_TURN_LAPS);
    const shorterSwim = buildPoolSummary('2026-09-07', buildLaps(7));

    expect(findLongestSwims([flaggedSwim, shorterSwim])).toEqual([flaggedSwim]);
  });

  it('ignores a swim without a GPS fix', () => {
    expect(findLongestSwims([buildOpenWaterSummary('2026-09-10', { distanceM: 0 })])).toEqual([]);
  });
});

describe('findPersonalBestWorkoutIds', () => {
  it('drops a swim once all its bests are beaten', () => {
    const faster = buildPoolSummary('2026-09-09', buildLaps(6, { durationS: 25 }));
    const slower = buildPoolSummary('2026-09-07', buildLaps(4));

    expect(findPersonalBestWorkoutIds([faster, slower])).toEqual(new Set([faster.id]));
  });

  it('keeps a slower swim that is the best in its own pool', () => {
    const yards = buildPoolSummary('2026-09-09', buildLaps(6, { durationS: 25 }), {
      poolUnit: 'yd',
    });
    const metres = buildPoolSummary('2026-09-07', buildLaps(4));

    expect(findPersonalBestWorkoutIds([yards, metres])).toEqual(new Set([yards.id, metres.id]));
  });

  it('includes the longest open water swim', () => {
    const openWaterSwim = buildOpenWaterSummary('2026-09-10');

    expect(findPersonalBestWorkoutIds([openWaterSwim])).toEqual(new Set([openWaterSwim.id]));
  });
});
