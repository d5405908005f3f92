import { convertDayToUtcDate, getLocalDay, getStartTime, getWeekStartDay } from './calendar';

const formatIsoDate = (day) => convertDayToUtcDate(day).toISOString().slice(0, 10);

it.each([
  ['2024-12-31T23:00:00Z', 60, '2025-01-01'],
  ['2025-01-01T03:00:00Z', -300, '2024-12-31'],
])('dates %s at offset %d min as %s', (startAt, utcOffsetMin, expected) => {
  const day = getLocalDay(getStartTime({ startAt, utcOffsetMin }));

  expect(formatIsoDate(day)).toBe(expected);
});

it.each([
  ['2025-08-24T20:00:00Z', 600, 1, '2025-08-25'],
  ['2025-01-05T12:00:00Z', 0, 1, '2024-12-30'],
  ['2025-01-05T12:00:00Z', 0, 0, '2025-01-05'],
  ['2025-01-05T12:00:00Z', 0, 6, '2025-01-04'],
])(
  'puts %s at offset %d min, with first weekday %d, in the week of %s',
  (startAt, utcOffsetMin, firstWeekday, expected) => {
    const day = getLocalDay(getStartTime({ startAt, utcOffsetMin }));

    expect(formatIsoDate(getWeekStartDay(day, firstWeekday))).toBe(expected);
  },
);
