/** Seeded random sampling. */
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  sampleUniform(min: number, max: number): number;
  sampleLogUniform(min: number, max: number): number;
  /** A triangular distribution from `-limit` to `limit` with its mode at 0. */
  sampleOffset(limit: number): number;
  /** An integer from 0 to `count - 1`. */
  sampleIndex(count: number): number;
  sampleBoolean(probability: number): boolean;
  sampleItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const sampleUnit = (): number => uniformFloat32(generator);
  const sampleIndex = (count: number): number =>
    Math.floor(sampleUnit() * count);
  return {
    sampleUniform: (min, max) => min + sampleUnit() * (max - min),
    sampleLogUniform: (min, max) => min * (max / min) ** sampleUnit(),
    sampleOffset: limit => (sampleUnit() - sampleUnit()) * limit,
    sampleIndex,
    sampleBoolean: probability => sampleUnit() < probability,
    sampleItem: items => items[sampleIndex(items.length)],
  };
}
