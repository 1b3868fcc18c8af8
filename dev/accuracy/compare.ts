import { scoreCycle, type Figures } from './figures';
import type { Group } from './groups';
import { judgeHistory, METHODS, type Method } from './methods';
import { simulateWoman } from './simulate-woman';

export const CYCLES_PER_WOMAN = 8;

/** Each method's figures for every cycle. Groups share seeds, so they differ only as defined. */
export function compareMethods(group: Group, womanCount: number): Record<Method, Figures[]> {
  const figures: Record<Method, Figures[]> = { Calendar: [], 'Thresholds alone': [], Morrow: [] };
  for (let seed = 1; seed <= womanCount; seed++) {
    const { history, cycles } = simulateWoman(group, seed, CYCLES_PER_WOMAN);
    const verdictsByStart = judgeHistory(history);
    for (const cycle of cycles) {
      const verdicts = verdictsByStart.get(cycle.start);
      if (!verdicts) throw new Error(`No cycle was derived at day ${cycle.start} for seed ${seed}`);
      for (const method of METHODS) figures[method].push(scoreCycle(cycle, verdicts[method]));
    }
  }
  return figures;
}
