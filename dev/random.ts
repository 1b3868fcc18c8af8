import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** From 0 inclusive to 1 exclusive. */
  drawUniform(): number;
  drawNormal(mean: number, standardDeviation: number): number;
  /** An integer from 0 to `length` - 1. */
  drawIndex(length: number): number;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawUniform = () => uniformFloat64(generator);
  return {
    drawUniform,
    drawIndex: (length) => Math.floor(drawUniform() * length),
    drawNormal(mean, standardDeviation) {
      // The Box-Muller transform.
      const radius = Math.sqrt(-2 * Math.log(1 - drawUniform()));
      return mean + standardDeviation * radius * Math.cos(2 * Math.PI * drawUniform());
    },
  };
}
