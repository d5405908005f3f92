import { calculateDownloadFraction, estimateRemainingS } from './downloadProgress';

it('weights each workout by its size', () => {
  const rows = [
    { sizeBytes: 1000, fraction: 1 },
    { sizeBytes: 9000, fraction: 0.5 },
  ];

  expect(calculateDownloadFraction(rows)).toBe(0.55);
});

it('reports no progress for no bytes', () => {
  expect(calculateDownloadFraction([])).toBe(0);
});

it.each([
  [0.25, 2000, 6],
  [1, 2000, 0],
  [0, 2000, null],
  [0.1, 100, null],
])('estimates fraction %d after %i ms as %p s left', (fraction, elapsedMs, expected) => {
  expect(estimateRemainingS(fraction, elapsedMs)).toBe(expected);
});
