import { buildPoolSummary, parseDay } from '../../test/builders/statisticsBuilders';

import { calculateWeeklyDistances } from './weeklyDistances';

describe('calculateWeeklyDistances', () => {
  it('lists the last weeks oldest first, with 0 for a week without a swim', () => {
    const summaries = ['2026-09-09', '2026-09-07', '2026-08-30', '2026-08-23'].map((date) =>
      buildPoolSummary(date),
    );

    const weeks = calculateWeeklyDistances(summaries, {
      today: parseDay('2026-09-11'),
      firstWeekday: 1,
      weekCount: 3,
    });

    expect(weeks).toMatchObject([
      { startDay: parseDay('2026-08-24'), distanceM: 500 },
      { startDay: parseDay('2026-08-31'), distanceM: 0 },
      { startDay: parseDay('2026-09-07'), distanceM: 1000 },
    ]);
  });
});
