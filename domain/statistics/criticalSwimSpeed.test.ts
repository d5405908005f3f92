import { buildLap } from '../../test/builders/recordBuilders';
import { buildPoolSummary, FREE_25_M, parseDay } from '../../test/builders/statisticsBuilders';

import { calculateCriticalSwimSpeed } from './criticalSwimSpeed';

const TODAY = parseDay('2026-09-11');

function buildTrial(date, distanceM, durationS) {
  return buildPoolSummary(date, [buildLap({ lengths: distanceM / 25, durationS })]);
}

describe('calculateCriticalSwimSpeed', () => {
  it('gives 1:42.7 per 100 for a 200 in 3:08.6 and a 400 in 6:34.0', () => {
    const summaries = [buildTrial('2026-09-09', 200, 188.6), buildTrial('2026-09-07', 400, 394)];

    expect(calculateCriticalSwimSpeed(summaries, FREE_25_M, TODAY).paceS100).toBe(102.7);
  });

  it.each([
    { date: '2026-06-14', ageDays: 89, expected: 100 },
    { date: '2026-06-13', ageDays: 90, expected: 110 },
  ])('gives $expected s when the fastest 400 is $ageDays days old', ({ date, expected }) => {
    const summaries = [
      buildTrial('2026-09-09', 200, 180),
      buildTrial('2026-09-07', 400, 400),
      buildTrial(date, 400, 380),
    ];

    expect(calculateCriticalSwimSpeed(summaries, FREE_25_M, TODAY).paceS100).toBe(expected);
  });

  it('is null without a 400', () => {
    const summaries = [buildTrial('2026-09-09', 200, 180)];

    expect(calculateCriticalSwimSpeed(summaries, FREE_25_M, TODAY)).toBeNull();
  });

  it('is null when the 400 has a faster pace than the 200', () => {
    const summaries = [buildTrial('2026-09-09', 200, 220), buildTrial('2026-09-07', 400, 400)];

    expect(calculateCriticalSwimSpeed(summaries, FREE_25_M, TODAY)).toBeNull();
  });
});
