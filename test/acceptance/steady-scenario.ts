/** A scenario whose nights have no noise, so that every threshold applies exactly. */
export function buildSteadyScenario(overrides) {
  return {
    history: {
      goal: 'conceive',
      closedCycleLengths: [],
      cycleLength: 28,
      noiseScale: 0,
      ...overrides,
    },
  };
}
