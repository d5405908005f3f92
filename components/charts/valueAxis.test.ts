import { createValueAxis } from './valueAxis';

function listTicks(options) {
  return createValueAxis({ formatTick: String, ...options }).ticks.map(({ label }) =>
    Number(label),
  );
}

describe('createValueAxis', () => {
  it.each([
    { min: 0, max: 37.4, expected: [0, 20, 40] },
    { min: 0, max: 1.2, expected: [0, 1, 2] },
    { min: 0, max: 0, expected: [0, 1] },
    { min: 41.5, max: 46.2, expected: [40, 42, 44, 46, 48] },
  ])('covers $min to $max with the whole ticks $expected', ({ expected, ...range }) => {
    expect(listTicks(range)).toEqual(expected);
  });

  it.each([
    { min: 101.2, max: 108, expected: [100, 105, 110] },
    { min: 92, max: 160, expected: [90, 120, 150, 180] },
    { min: 95, max: 420, expected: [0, 120, 240, 360, 480] },
  ])('covers $min s to $max s with the round times $expected', ({ expected, ...range }) => {
    expect(listTicks({ ...range, isClockTime: true })).toEqual(expected);
  });

  it('labels values in multiples of unitSize', () => {
    const { ticks } = createValueAxis({ min: 0, max: 1800, unitSize: 1000, formatTick: String });

    expect(ticks.at(-1)).toEqual({ value: 2000, label: '2' });
  });

  it('puts the lowest value at the top of an inverted axis', () => {
    const { domain } = createValueAxis({ min: 40, max: 43, isInverted: true, formatTick: String });

    expect(domain).toEqual([43, 40]);
  });
});
