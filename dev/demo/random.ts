import { randomLcg, randomNormal } from 'd3-random';

/** A seeded source of random values. */
export interface Random {
  sampleUniform: (min: number, max: number) => number;
  sampleNormal: (mean: number, standardDeviation: number) => number;
  sampleBoolean: (probability: number) => boolean;
  sampleItem: <Item>(items: readonly Item[]) => Item;
}

/** Maps `seed` into [0, 1), because an LCG gives similar sequences for consecutive integers. */
function hashSeed(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

export function createRandom(seed: number): Random {
  const source = randomLcg(hashSeed(seed));
  const sampleStandardNormal = randomNormal.source(source)();

  return {
    sampleUniform: (min, max) => min + source() * (max - min),
    sampleNormal: (mean, standardDeviation) => mean + sampleStandardNormal() * standardDeviation,
    sampleBoolean: (probability) => source() < probability,
    sampleItem: (items) => {
      const item = items[Math.floor(source() * items.length)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
