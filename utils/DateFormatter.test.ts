import { convertUtcDateToDay } from '../domain/calendar';

import { DateFormatter } from './DateFormatter';
import { createI18n } from './i18n';

const parseDay = (isoDate) => convertUtcDateToDay(new Date(isoDate));

function createFormatter({ language = 'en', is24Hour = true } = {}) {
  const clock = { getUtcOffsetMin: () => 540 };
  return new DateFormatter({
    t: createI18n(language).t,
    language,
    clock,
    today: parseDay('2026-09-11'),
    is24Hour,
  });
}

it.each([
  ['2026-09-11', 'Today'],
  ['2026-09-10', 'Yesterday'],
  ['2026-09-07', 'Mon, Sep 7'],
  ['2025-09-07', 'Sun, Sep 7, 2025'],
])('formats %s as "%s"', (isoDate, expected) => {
  expect(createFormatter().formatRelativeDay(parseDay(isoDate))).toBe(expected);
});

it.each([
  ['en', '2026-08-31', '2026-09-06', 'Aug 31 – Sep 6'],
  ['en', '2025-09-01', '2025-09-07', 'Sep 1 – 7, 2025'],
  ['en', '2025-09-29', '2025-10-05', 'Sep 29 – Oct 5, 2025'],
  ['en', '2025-12-29', '2026-01-04', 'Dec 29, 2025 – Jan 4'],
  ['ja', '2025-09-01', '2025-09-07', '2025年9月1日〜7日'],
  ['es', '2025-12-01', '2025-12-07', '1 – 7 dic 2025'],
])('formats a range in %s from %s to %s as "%s"', (language, first, last, expected) => {
  expect(createFormatter({ language }).formatDayRange(parseDay(first), parseDay(last))).toBe(
    expected,
  );
});

it('capitalises a Spanish weekday in a title', () => {
  const dates = createFormatter({ language: 'es' });

  expect(dates.formatDayTitle(parseDay('2026-09-07'), { weekday: 'long' })).toBe('Lunes');
});

it("formats a timestamp in the phone's time zone", () => {
  expect(createFormatter().formatTimestamp('2026-09-10T22:52:00.000Z')).toBe('Today, 7:52');
});

it.each([
  ['2026-09-10T22:52:00.000Z', 'today, 7:52'],
  ['2026-09-09T22:52:00.000Z', 'yesterday, 7:52'],
  ['2026-09-08T22:52:00.000Z', 'Sep 9, 7:52'],
])('formats %s inside a sentence as "%s"', (timestamp, expected) => {
  expect(createFormatter().formatInlineTimestamp(timestamp)).toBe(expected);
});

it("formats a time of day at its own offset, not the phone's", () => {
  const time = { timestampMs: Date.parse('2026-09-11T22:20:00Z'), utcOffsetMin: -240 };

  expect(createFormatter().formatTimeOfDay(time)).toBe('18:20');
});

it('follows a phone that is set to a 12-hour clock', () => {
  const time = { timestampMs: Date.parse('2026-09-11T18:20:00Z'), utcOffsetMin: 0 };

  expect(createFormatter({ is24Hour: false }).formatTimeOfDay(time)).toMatch(/^6:20\sPM$/);
});
