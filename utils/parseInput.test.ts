import { parseNumber, parseTime } from './parseInput';

const PACE_RULES = { min: 0.1, max: 3600, fractionDigits: 1 };
const DISTANCE_RULES = { min: 1, max: 100_000, fractionDigits: 0 };
const LATITUDE_RULES = { min: -90, max: 90, fractionDigits: 6 };

describe('parseTime', () => {
  it.each([
    '95.25',
    '95,25',
    '1:35.25',
    '９５．２５',
    '１：３５，２５',
    ' 1 : 35.25 ',
    '９５。２５',
    '95.250',
  ])('reads "%s" as 95.3 s', (text) => {
    expect(parseTime(text, PACE_RULES)).toEqual({ value: 95.3 });
  });

  it('rounds 95.35 half up', () => {
    expect(parseTime('95.35', PACE_RULES)).toEqual({ value: 95.4 });
  });

  it('reads seconds after a leading colon', () => {
    expect(parseTime(':20', PACE_RULES)).toEqual({ value: 20 });
  });

  it('reads hours', () => {
    expect(parseTime('1:00:00', PACE_RULES)).toEqual({ value: 3600 });
  });

  it.each(['0', '0.04', '-5', '60:01'])('rejects "%s" as out of range after rounding', (text) => {
    expect(parseTime(text, PACE_RULES)).toEqual({ error: 'out_of_range' });
  });

  it.each(['1:75', '1:5', '1 35', 'fast', '1e2', '1..5'])('rejects "%s" as malformed', (text) => {
    expect(parseTime(text, PACE_RULES)).toEqual({ error: 'malformed' });
  });
});

describe('parseNumber', () => {
  it.each(['1500', '1,500', '1.500', '1 500', '１，５００', '1500.0', '1.500,0'])(
    'reads "%s" as 1500 in a field for whole numbers',
    (text) => {
      expect(parseNumber(text, DISTANCE_RULES)).toEqual({ value: 1500 });
    },
  );

  it('reads "1.000" as a thousand in a field for whole numbers', () => {
    expect(parseNumber('1.000', DISTANCE_RULES)).toEqual({ value: 1000 });
  });

  it('reads three decimals as decimals when thousands are out of range', () => {
    expect(parseNumber('45,901', LATITUDE_RULES)).toEqual({ value: 45.901 });
  });

  it.each(['-33.5', '−33,5', 'ー３３．５', '- 33.5'])('reads "%s" as -33.5', (text) => {
    expect(parseNumber(text, LATITUDE_RULES)).toEqual({ value: -33.5 });
  });

  it('rejects text whose two readings are both in range', () => {
    expect(parseNumber('1,500', PACE_RULES)).toEqual({ error: 'ambiguous' });
  });

  it('rejects a fraction in a field for whole numbers', () => {
    expect(parseNumber('2.5', DISTANCE_RULES)).toEqual({ error: 'not_whole' });
  });

  it('reports blank text as empty', () => {
    expect(parseNumber('\u3000 ', DISTANCE_RULES)).toEqual({ error: 'empty' });
  });
});
