import { NIGHT_EXCLUSION_LABELS } from '../format/labels';
import { formatParameterNumber } from '../format/parameters';
import { formatSigned } from '../format/text';
import type { NightSummary } from '../nights/night-summary';
import type { Night } from '../nights/nights';
import {
  getTemperatureDeviation,
  MEASURED_PARAMETER_IDS,
  PARAMETERS,
  type ParameterId,
} from '../units/parameters';
import type { TemperatureUnit } from '../units/temperature';
import { MISSING_VALUE } from './figure';

const SHORT_LABELS: Partial<Record<ParameterId, string>> = {
  temperature: 'Skin temp.',
  pulse: 'Pulse',
  hrv: 'HRV',
  breathing: 'Breathing',
  bioImpedance: 'Impedance',
};

interface ColumnHeading {
  label: string;
  unit: string;
}

export interface NightColumn extends ColumnHeading {
  formatCell(summary: NightSummary): string;
}

export function getParameterHeading(parameter: ParameterId, unit: TemperatureUnit): ColumnHeading {
  const { label, getUnit } = PARAMETERS[parameter];
  return { label: SHORT_LABELS[parameter] ?? label, unit: getUnit(unit) || 'index' };
}

/** "Resting pulse (bpm)" */
export function formatParameterTitle(parameter: ParameterId, unit: TemperatureUnit): string {
  return `${PARAMETERS[parameter].label} (${getParameterHeading(parameter, unit).unit})`;
}

export function formatParameterCell(parameter: ParameterId, value: number | null): string {
  return value === null ? MISSING_VALUE : formatParameterNumber(parameter, value);
}

/** Why a night is not counted, or null if it is. */
export function describeUncountedNight({ quality, exclusion }: Night): string | null {
  if (quality === 'insufficient') return 'Insufficient';
  return exclusion && NIGHT_EXCLUSION_LABELS[exclusion];
}

/** The nine parameters, with the deviation after the temperature, for the preview and the PDF. */
export function listNightColumns(unit: TemperatureUnit): NightColumn[] {
  const deviationColumn: NightColumn = {
    label: 'Deviation',
    unit: PARAMETERS.temperature.getUnit(unit),
    formatCell(summary) {
      const deviation = getTemperatureDeviation(summary, unit);
      return deviation === null
        ? MISSING_VALUE
        : formatSigned(deviation, PARAMETERS.temperature.decimals);
    },
  };
  return MEASURED_PARAMETER_IDS.flatMap((parameter) => {
    const column: NightColumn = {
      ...getParameterHeading(parameter, unit),
      formatCell: (summary) =>
        formatParameterCell(parameter, PARAMETERS[parameter].getValue(summary, unit)),
    };
    return parameter === 'temperature' ? [column, deviationColumn] : column;
  });
}
