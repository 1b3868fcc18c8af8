import type { Symptom } from '../calendar/day-log';
import type { Flow } from '../cycles/flow';
import type { FactKind, FactValue } from '../facts/fact';

/** A fact without its date. */
export type Observation = { [Kind in FactKind]: { kind: Kind; value: FactValue<Kind> } }[FactKind];

/** A period day whose intensity the file does not give. */
export const ASSUMED_FLOW: Observation = {
  kind: 'flow',
  value: { flow: 'medium', source: 'confirmation' },
};

export function createFlow(flow: Flow): Observation {
  return { kind: 'flow', value: { flow, source: 'user' } };
}

export function createSymptom(symptom: Symptom): Observation {
  return { kind: 'symptoms', value: [symptom] };
}
