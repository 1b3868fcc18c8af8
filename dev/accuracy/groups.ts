/** How the women of one simulated group differ from the others. */
export interface Group {
  name: string;
  meanOvulationCycleDay: number;
  /** The standard deviation of her log ovulation cycle day from cycle to cycle. */
  ovulationSpread: number;
  anovulatoryShare: number;
  /** The share of cycles with a fever of three nights. */
  feverShare: number;
  missedNightShare: number;
  temperatureRiseScale: number;
  temperatureDelayDays: number;
  pulseRiseScale: number;
}

const REGULAR: Group = {
  name: 'Regular',
  meanOvulationCycleDay: 16,
  ovulationSpread: 0.13,
  anovulatoryShare: 0.05,
  feverShare: 0.05,
  missedNightShare: 0.1,
  temperatureRiseScale: 1,
  temperatureDelayDays: 0,
  pulseRiseScale: 1,
};

export const GROUPS: Group[] = [
  REGULAR,
  { ...REGULAR, name: 'Irregular', meanOvulationCycleDay: 19, ovulationSpread: 0.3 },
  { ...REGULAR, name: 'Long', meanOvulationCycleDay: 42, ovulationSpread: 0.22 },
  { ...REGULAR, name: 'No ovulation in half', anovulatoryShare: 0.5 },
  { ...REGULAR, name: 'Fever in half', feverShare: 0.5 },
  { ...REGULAR, name: '30% of nights missed', missedNightShare: 0.3 },
  { ...REGULAR, name: 'Weak rise', temperatureRiseScale: 0.5, pulseRiseScale: 0.5 },
  { ...REGULAR, name: 'Late rise', temperatureDelayDays: 3 },
  { ...REGULAR, name: 'No pulse rise', pulseRiseScale: 0 },
];
