import { calculateSplitBars, getDefaultSplitDistance } from './splitBars';

function calculateBars(paces: (number | null)[]) {
  return calculateSplitBars(paces.map((paceS100) => ({ paceS100 })));
}

describe('calculateSplitBars', () => {
  it.each([
    ['gives the fastest split the longest bar', [150, 100], [0.45, 1]],
    ['keeps nearly equal paces nearly equal', [100, 101], [1, 0.95]],
    ['fills the bar of a single split', [120], [1]],
    ['gives a split without a pace no bar', [100, null], [1, 0]],
    ['keeps a difference visible beside a long stop', [100, 110, 3000], [1, 0.95, 0.45]],
  ])('%s', (_description, paces, expected) => {
    const fractions = calculateBars(paces).map(({ fraction }) => fraction);

    expect(fractions).toEqual(expected.map((fraction) => expect.closeTo(fraction)));
  });

  it('flags the fastest split', () => {
    expect(calculateBars([120, 110, 130]).map(({ isFastest }) => isFastest)).toEqual([
      false,
      true,
      false,
    ]);
  });
});

describe('getDefaultSplitDistance', () => {
  it.each([
    [0, 100],
    [749, 100],
    [750, 250],
    [1500, 500],
  ])('splits %d m by %d', (distanceM, expected) => {
    expect(getDefaultSplitDistance(distanceM)).toBe(expected);
  });
});
