import { buildPoolSummary, parseDay, parseRange } from '../../test/builders/statisticsBuilders';

import { getComparisonRange, getHistoryRange, getPeriod } from './periods';

const SUNDAY = 0;
const MONDAY = 1;
const HISTORY_RANGE = parseRange('2023-07-09', '2025-01-05');

describe('getPeriod', () => {
  it.each([
    ['week', '2025-01-05', MONDAY, '2024-12-30', '2025-01-05'],
    ['week', '2025-01-05', SUNDAY, '2025-01-05', '2025-01-11'],
    ['month', '2024-02-10', MONDAY, '2024-02-01', '2024-02-29'],
    ['year', '2024-12-31', MONDAY, '2024-01-01', '2024-12-31'],
    ['all', '2025-01-05', MONDAY, '2023-01-01', '2025-12-31'],
  ])(
    'gives the %s of %s with first weekday %i as %s to %s',
    (kind, date, firstWeekday, startDate, endDate) => {
      const period = getPeriod(kind, parseDay(date), HISTORY_RANGE, firstWeekday);

      expect(period).toEqual({ kind, ...parseRange(startDate, endDate) });
    },
  );
});

describe('getComparisonRange', () => {
  it.each([
    ['week', '2025-01-01', '2024-12-23', '2024-12-25'],
    ['month', '2025-01-09', '2024-12-01', '2024-12-09'],
    ['month', '2025-03-30', '2025-02-01', '2025-02-28'],
    ['year', '2024-02-29', '2023-01-01', '2023-02-28'],
    ['year', '2025-03-01', '2024-01-01', '2024-03-01'],
  ])('compares the current %s on %s with %s to %s', (kind, date, startDate, endDate) => {
    const today = parseDay(date);
    const period = getPeriod(kind, today, HISTORY_RANGE, MONDAY);

    expect(getComparisonRange(period, today, MONDAY)).toEqual(parseRange(startDate, endDate));
  });

  it('compares a finished month with the whole month before it', () => {
    const period = { kind: 'month', ...parseRange('2025-02-01', '2025-02-28') };

    expect(getComparisonRange(period, parseDay('2025-06-10'), MONDAY)).toEqual(
      parseRange('2025-01-01', '2025-01-31'),
    );
  });

  it('compares all time with nothing', () => {
    const period = { kind: 'all', ...HISTORY_RANGE };

    expect(getComparisonRange(period, HISTORY_RANGE.endDay, MONDAY)).toBeNull();
  });
});

describe('getHistoryRange', () => {
  it('runs from the first swim to today', () => {
    const summaries = [buildPoolSummary('2026-03-02'), buildPoolSummary('2025-07-09')];

    expect(getHistoryRange(summaries, parseDay('2026-09-11'))).toEqual(
      parseRange('2025-07-09', '2026-09-11'),
    );
  });

  it('includes a swim whose time zone is a day ahead', () => {
    const summaries = [buildPoolSummary('2026-09-12')];

    expect(getHistoryRange(summaries, parseDay('2026-09-11'))).toEqual(
      parseRange('2026-09-11', '2026-09-12'),
    );
  });
});
