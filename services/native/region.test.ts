import { getCalendars, getLocales } from 'expo-localization';

import { getRegionalSettings, uses24HourClock } from './region';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
  Weekday: { SUNDAY: 1, MONDAY: 2 },
}));

/** The defaults are the values that iOS and Android report for en-US. */
function mockLocalization({
  languageCodes = ['en'],
  measurementSystem = 'us',
  firstWeekday = 1,
} = {}) {
  getLocales.mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode, measurementSystem })),
  );
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: false }]);
}

it('selects imperial units and Sunday in the US', () => {
  mockLocalization();

  expect(getRegionalSettings()).toEqual({
    language: 'en',
    units: 'imperial',
    weightUnit: 'lb',
    firstWeekday: 0,
  });
});

it('reports a 12-hour clock in the US', () => {
  mockLocalization();

  expect(uses24HourClock()).toBe(false);
});

it('selects metric units and Monday in the UK', () => {
  mockLocalization({ measurementSystem: 'uk', firstWeekday: 2 });

  expect(getRegionalSettings()).toMatchObject({ units: 'metric', firstWeekday: 1 });
});

it.each([
  [['ca', 'es', 'en'], 'es'],
  [['de'], 'en'],
])('maps the preferred languages %j to %s', (languageCodes, expected) => {
  mockLocalization({ languageCodes });

  expect(getRegionalSettings().language).toBe(expected);
});
