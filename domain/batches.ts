import { range } from 'd3-array';

/** Consecutive slices of `items`. Only the last can be shorter than `batchSize`. */
export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return range(0, items.length, batchSize).map((startIndex) =>
    items.slice(startIndex, startIndex + batchSize),
  );
}
