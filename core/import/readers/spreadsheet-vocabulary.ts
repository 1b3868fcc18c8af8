import { CHOICE_LABELS } from '../../calendar/log-choices';
import type { Flow } from '../../cycles/flow';
import { CERVICAL_FLUIDS, FLOWS, SEX_TYPES, SYMPTOMS, TEST_RESULTS } from '../../facts/fact-kinds';
import { SYMPTOM_LABELS } from '../../format/labels';
import { ASSUMED_FLOW_LABEL } from '../../report/report-log';
import { ASSUMED_FLOW, createFlow, createSymptom, type Observation } from '../observations';
import { normalizeName } from '../text';

const FLOW_SYNONYMS: Record<Flow, string[]> = {
  none: ['no flow', 'no bleeding', 'no period', 'nothing', 'keine'],
  spotting: ['spot', 'spots', 's', 'light spotting', 'schmierblutung'],
  light: ['l', 'low', 'lite', 'very light', 'v light', 'leicht', 'léger', 'ligero'],
  medium: ['m', 'med', 'moderate', 'normal', 'regular', 'mittel', 'moyen', 'medio'],
  heavy: [
    'h',
    'high',
    'strong',
    'very heavy',
    'v heavy',
    'super heavy',
    'stark',
    'abondant',
    'abundante',
  ],
};

/** Maps each of `values` and its synonyms, normalised, to its observation. */
function createVocabulary<Value extends string>(
  values: readonly Value[],
  listSynonyms: (value: Value) => string[],
  createObservation: (value: Value) => Observation,
): Map<string, Observation> {
  return new Map(
    values.flatMap((value) =>
      [value, ...listSynonyms(value)].map(
        (word) => [normalizeName(word), createObservation(value)] as const,
      ),
    ),
  );
}

function createTestVocabulary(kind: 'ovulationTest' | 'pregnancyTest') {
  const synonyms = { positive: ['pos', '+'], negative: ['neg'] };
  return createVocabulary(
    TEST_RESULTS,
    (value) => synonyms[value],
    (value) => ({ kind, value }),
  );
}

export const FLOW_WORDS = createVocabulary(
  FLOWS,
  (flow) => [`${flow} flow`, `${flow} bleeding`, ...FLOW_SYNONYMS[flow]],
  createFlow,
)
  .set('period', ASSUMED_FLOW)
  .set('bleeding', ASSUMED_FLOW)
  .set('🩸', ASSUMED_FLOW)
  .set(normalizeName(ASSUMED_FLOW_LABEL), ASSUMED_FLOW);

/** Optional columns, including those of our own CSV report. The key "yes" matches any true value. */
export const LOG_COLUMNS = [
  { names: ['spotting'], words: new Map([['yes', createFlow('spotting')]]) },
  { names: ['ovulationtest', 'opk', 'lhtest'], words: createTestVocabulary('ovulationTest') },
  { names: ['pregnancytest'], words: createTestVocabulary('pregnancyTest') },
  {
    names: ['sex', 'intercourse'],
    words: createVocabulary(
      SEX_TYPES,
      (value) => [CHOICE_LABELS.sex[value]],
      (value) => ({ kind: 'sex', value }),
    ).set('yes', { kind: 'sex', value: 'unspecified' }),
  },
  {
    names: ['cervicalfluid', 'cervicalmucus', 'mucus', 'discharge'],
    words: createVocabulary(
      CERVICAL_FLUIDS,
      (value) => [CHOICE_LABELS.cervicalFluid[value]],
      (value) => ({ kind: 'cervicalFluid', value }),
    ),
  },
  {
    names: ['symptoms', 'symptom'],
    words: createVocabulary(SYMPTOMS, (value) => [SYMPTOM_LABELS[value]], createSymptom),
  },
];
