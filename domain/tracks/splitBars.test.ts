import { calculateSplitBars, getDefaultSplitDistance } from './splitBars';

function buildSplits(paces: (number | null)[], distanceM = 100) {
  return paces.map((paceS100) => ({ distanceM, paceS100 }));
}

describe('calculateSplitBars', () => {
  it.each([
    ['gives the fastest split the longest bar', [150, 100], [0.45, 1]],
    ['keeps nearly equal paces nearly equal', [100, 101], [1, 0.95]],
    ['fills the bar of a single split', [120], [1]],
    ['gives a split without a pace no bar', [100, null], [1, 0]],
    ['keeps a difference visible beside a long stop', [100, 110, 3000], [1, 0.95, 0.45]],
  ])('%s', (_description, paces, expected) => {
    const fractions = calculateSplitBars(buildSplits(paces)).map(({ fraction }) => fraction);

    expect(fractions).toEqual(expected.map((fraction) => expect.closeTo(fraction)));
  });

  it('flags the fastest split', () => {
    const bars = calculateSplitBars(buildSplits([120, 110, 130]));

    expect(bars.map(({ isFastest }) => isFastest)).toEqual([false, true, false]);
  });

  it('does not flag a short remainder as the fastest split', () => {
    const bars = calculateSplitBars([...buildSplits([120, 110]), ...buildSplits([70], 20)]);

    expect(bars.map(({ isFastest }) => isFastest)).toEqual([false, true, false]);
  });

  it.each([
    [70, 1],
    [430, 0.45],
  ])('clamps a short remainder at %d s to the scale of the full splits', (paceS100, expected) => {
    const bars = calculateSplitBars([...buildSplits([100, 150]), ...buildSplits([paceS100], 8)]);

    expect(bars.map(({ fraction }) => fraction)).toEqual([1, 0.45, expected]);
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
