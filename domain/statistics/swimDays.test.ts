import { buildPoolSummary, parseDay } from '../../test/builders/statisticsBuilders';

import { calculateWeeklyStreaks, listCalendarDays } from './swimDays';

const SUNDAY = 0;
const MONDAY = 1;
/** A Wednesday. */
const TODAY = parseDay('2025-01-08');

function buildSummaries(dates) {
  return dates.map((date) => buildPoolSummary(date));
}

describe('listCalendarDays', () => {
  it('lists whole weeks up to the last day', () => {
    const summaries = buildSummaries(['2025-01-08', '2024-12-31', '2024-12-29']);

    const days = listCalendarDays(summaries, {
      lastDay: TODAY,
      weekCount: 2,
      firstWeekday: MONDAY,
    });

    expect(days.map(({ distanceM }) => distanceM)).toEqual([0, 500, 0, 0, 0, 0, 0, 0, 0, 500]);
  });
});

describe('calculateWeeklyStreaks', () => {
  it.each([
    ['continues across a year end', ['2025-01-06', '2025-01-02', '2024-12-23'], 3],
    ['survives a current week without a swim yet', ['2025-01-02', '2024-12-23'], 2],
    ['counts a week with two swims once', ['2025-01-07', '2025-01-06'], 1],
    ['ends after a whole week without a swim', ['2024-12-29'], 0],
    ['is 0 without swims', [], 0],
  ])('gives a current streak that %s', (_behaviour, dates, expected) => {
    expect(calculateWeeklyStreaks(buildSummaries(dates), TODAY, MONDAY).currentWeekCount).toBe(
      expected,
    );
  });

  it('starts weeks on the first weekday', () => {
    const summaries = buildSummaries(['2025-01-05', '2025-01-04']);

    expect(calculateWeeklyStreaks(summaries, TODAY, SUNDAY).currentWeekCount).toBe(2);
  });

  it('finds the longest streak before a gap', () => {
    const summaries = buildSummaries(['2025-01-06', '2024-11-18', '2024-11-11', '2024-11-04']);

    expect(calculateWeeklyStreaks(summaries, TODAY, MONDAY).longestWeekCount).toBe(3);
  });
});
