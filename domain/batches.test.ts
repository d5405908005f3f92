import { splitIntoBatches } from './batches';

it('puts the remainder in the last batch', () => {
  expect(splitIntoBatches([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
});

it('returns no batch for no items', () => {
  expect(splitIntoBatches([], 2)).toEqual([]);
});
