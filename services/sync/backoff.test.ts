import { calculateBackoffMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

describe('calculateBackoffMs', () => {
  it.each([
    [1, 0, 1000],
    [1, 1, 2000],
    [2, 1, 4000],
    [5, 0.5, 24_000],
    [9, 1, 300_000],
    [2000, 0, 150_000],
  ])('after %i failures with a random value of %d is %i ms', (failureCount, random, expected) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);

    expect(calculateBackoffMs(failureCount)).toBe(expected);
  });
});
