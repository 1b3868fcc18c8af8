import { listBleeds } from '../../cycles/bleeds';
import { isPeriodFlow } from '../../cycles/flow';
import type { FactEdit } from '../../facts/fact';
import { EMPTY_FACT_TABLE, listFacts, previewEdits } from '../../facts/fact-table';
import type { IsoDate } from '../../time/day';
import { isBlankCell, parseBoolean, parseLevel } from '../cell-values';
import type { Collector } from '../collector';
import { createDateParser } from '../date-parser';
import { createFlow, createSymptom, type Observation } from '../observations';
import { listColumnCells } from '../table';
import { formatNames } from '../text';
import type { TableReader } from './reader';
import { readDatedRows, type Row } from './table-rows';

const DRIP_COLUMN = /^(?:bleeding|temperature|mucus|cervix|note|desire|sex|pain|mood)\.[a-z]+$/;

// sex.note is absent: as a note it would reach a report from which she left sex out.
const NOTE_COLUMNS = ['note.value', 'pain.note', 'mood.note', 'temperature.note'];
const CONTRACEPTIVES = ['condom', 'pill', 'iud', 'patch', 'ring', 'implant', 'diaphragm'];

/** Each array is indexed by drip's level. */
const LEVEL_COLUMNS = Object.entries<Observation[]>({
  'bleeding.value': (['spotting', 'light', 'medium', 'heavy'] as const).map(createFlow),
  'mucus.texture': [
    { kind: 'cervicalFluid', value: 'dry' },
    { kind: 'cervicalFluid', value: 'creamy' },
    { kind: 'cervicalFluid', value: 'egg_white' },
  ],
});

const SYMPTOM_COLUMNS = Object.entries({
  'pain.cramps': createSymptom('cramps'),
  'pain.headache': createSymptom('headache'),
  'pain.migraine': createSymptom('headache'),
  'pain.backache': createSymptom('backache'),
  'pain.nausea': createSymptom('nausea'),
  'pain.tenderbreasts': createSymptom('tender_breasts'),
  'mood.fatigue': createSymptom('fatigue'),
  'mood.sad': createSymptom('low_mood'),
});

function readRow(row: Row, date: IsoDate, collector: Collector): { isBleedingExcluded: boolean } {
  function skipUnreadableCell(column: string, text: string): void {
    if (!isBlankCell(text)) collector.skipItem('unreadable_value', formatNames(column, text), date);
  }

  function takeFlag(column: string): boolean {
    const text = row.takeCell(column);
    if (text === '') return false;
    const flag = parseBoolean(text);
    if (flag === null) skipUnreadableCell(column, text);
    return flag === true;
  }

  for (const [column, observations] of LEVEL_COLUMNS) {
    const text = row.takeCell(column);
    const observation = observations[parseLevel(text) ?? -1];
    if (observation) collector.addObservation(date, observation);
    else skipUnreadableCell(column, text);
  }
  for (const [column, symptom] of SYMPTOM_COLUMNS) {
    if (takeFlag(column)) collector.addObservation(date, symptom);
  }
  for (const column of NOTE_COLUMNS) collector.addNote(date, row.takeCell(column));

  if (takeFlag('sex.partner')) {
    const methods = CONTRACEPTIVES.filter((method) => takeFlag(`sex.${method}`));
    const valueWithoutMethod = takeFlag('sex.none') ? 'unprotected' : 'unspecified';
    const value = methods.length > 0 ? 'protected' : valueWithoutMethod;
    collector.addObservation(date, { kind: 'sex', value });
  }
  return { isBleedingExcluded: takeFlag('bleeding.exclude') };
}

/**
 * drip excludes single days, while our override covers a whole bleed. Only excluded days at the
 * start of a bleed matter: its cycle starts on the first day that is not excluded, if there is one.
 */
function createExclusionOverrides(edits: FactEdit[], excludedDates: Set<IsoDate>): FactEdit[] {
  const facts = previewEdits(
    EMPTY_FACT_TABLE,
    edits.filter(({ kind }) => kind === 'flow'),
  );
  return listBleeds(facts).flatMap((bleed) => {
    const dates = listFacts(facts, 'flow', bleed)
      .filter(({ value }) => isPeriodFlow(value.flow))
      .map(({ id }) => id);
    const [firstDate] = dates;
    if (firstDate === undefined || !excludedDates.has(firstDate)) return [];

    const overrides: FactEdit[] = [{ kind: 'periodOverride', id: firstDate, value: 'not_period' }];
    const periodStart = dates.find((date) => !excludedDates.has(date));
    if (periodStart) overrides.push({ kind: 'periodOverride', id: periodStart, value: 'period' });
    return overrides;
  });
}

export const dripReader: TableReader = {
  source: 'drip',
  canRead: (columns) =>
    columns.includes('date') && columns.some((column) => DRIP_COLUMN.test(column)),
  read(table, collector, dateOrder) {
    const parseDate = createDateParser(listColumnCells(table, 'date'), dateOrder);
    const excludedDates = new Set<IsoDate>();
    readDatedRows({ table, dateColumn: 'date', parseDate, collector }, (row, date) => {
      if (readRow(row, date, collector).isBleedingExcluded) excludedDates.add(date);
    });
    createExclusionOverrides(collector.listEdits(), excludedDates).forEach(collector.addEdit);
  },
};
