/** A Park-Miller pseudorandom generator, so that one seed always gives the same landscape. */
import { getShardIndex } from '../../catalog/sharding';

/** Returns a number in the range [min, max). */
export type RandomSampler = (min: number, max: number) => number;

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

export function createRandomSampler(seed: string): RandomSampler {
  // The first multiplication separates seeds whose hashes are adjacent.
  let state = ((getShardIndex(seed, MODULUS - 1) + 1) * MULTIPLIER) % MODULUS;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
