import { apportionInteger } from './apportion';

describe('apportionInteger', () => {
  it.each([
    { total: 100, weights: [3, 1], expected: [75, 25] },
    { total: 100, weights: [1, 1, 1], expected: [34, 33, 33] },
    { total: 61, weights: [30.4, 30.5], expected: [30, 31] },
    { total: 27, weights: [27, 0], expected: [27, 0] },
    { total: 100, weights: [0, 0], expected: [0, 0] },
  ])('divides $total by $weights into $expected', ({ total, weights, expected }) => {
    expect(apportionInteger(total, weights)).toEqual(expected);
  });
});
