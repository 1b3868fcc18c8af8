import { Buffer } from 'buffer';
import Papa from 'papaparse';
import { getCycleDay } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { capitalizeText } from '../format/text';
import { roundDecimal } from '../math/decimal';
import { summarizeNight, type NightSummary } from '../nights/night-summary';
import { listDays, toIsoDate } from '../time/day';
import {
  getTemperatureDeviation,
  MEASURED_PARAMETER_IDS,
  PARAMETERS,
  type ParameterId,
} from '../units/parameters';
import type { TemperatureUnit } from '../units/temperature';
import type { CycleSummary } from './cycle-summary';
import { describeUncountedNight, formatParameterTitle } from './night-table';
import { listLogEntries, listLogFields, LOG_FIELD_LABELS, type ReportOptions } from './report-log';

const DECIMALS = 2;

/** Papa Parse's default pattern misses multi-line text, leading spaces and full-width operators. */
const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** A spreadsheet app may also split at these, which would start an unescaped cell inside a note. */
const OTHER_DELIMITERS = /[;\t]/;

/** Papa Parse escapes strings only, so a numeric cell must stay a number. */
type CsvColumn = [
  header: string,
  getCell: (summary: NightSummary) => string | number | null | undefined,
];

function createParameterColumn(parameter: ParameterId, unit: TemperatureUnit): CsvColumn {
  return [
    formatParameterTitle(parameter, unit),
    (summary) => {
      const value = PARAMETERS[parameter].getValue(summary, unit);
      return value === null ? null : roundDecimal(value, DECIMALS);
    },
  ];
}

function listCsvColumns(unit: TemperatureUnit): CsvColumn[] {
  return [
    ...MEASURED_PARAMETER_IDS.map((parameter) => createParameterColumn(parameter, unit)),
    [`Temperature deviation (°${unit})`, (summary) => getTemperatureDeviation(summary, unit)],
    ['Total sleep (min)', ({ night }) => night.sleepMinutes],
    ['Deep sleep (min)', ({ night }) => night.deepMin],
    ['Light sleep (min)', ({ night }) => night.lightMin],
    ['REM sleep (min)', ({ night }) => night.remMin],
    ['Awake (min)', ({ night }) => night.awakeMin],
    ['Sleep start', ({ night }) => night.sleepStart],
    ['Sleep end', ({ night }) => night.sleepEnd],
    ['Sleep quality (of 100)', ({ sleepScore }) => sleepScore],
    ['Stress', ({ stressLevel }) => stressLevel && capitalizeText(stressLevel)],
    ['Valid hours', ({ night }) => night.validHours],
    ['Night quality', ({ night }) => describeUncountedNight(night) ?? 'Valid'],
  ];
}

/** One row for each date with a night or a log entry. The byte order mark makes Excel read UTF-8. */
export function createCycleCsv(
  facts: FactTable,
  cycle: CycleSummary,
  options: ReportOptions,
): Uint8Array {
  const columns = listCsvColumns(getSetting(facts, 'temperatureUnit'));
  const headers = [
    'Date',
    'Cycle day',
    ...columns.map(([header]) => header),
    ...listLogFields(options).map((field) => LOG_FIELD_LABELS[field]),
  ];
  const rows = listDays(cycle.days).flatMap((day) => {
    const summary = summarizeNight(facts, day);
    const logCells = listLogEntries(facts, day, options).map(({ text }) => text);
    if (!summary && logCells.every((cell) => cell === null)) return [];
    const nightCells = columns.map(([, getCell]) => summary && getCell(summary));
    return [[toIsoDate(day), getCycleDay(cycle, day), ...nightCells, ...logCells]];
  });
  const text = Papa.unparse([headers, ...rows], {
    escapeFormulae: FORMULA_PREFIX,
    quotes: (cell) => OTHER_DELIMITERS.test(cell),
  });
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`, 'utf8');
}
