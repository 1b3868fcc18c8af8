import { formatChangeFromBaseline } from '../../../core/format/parameters';
import type { NightSummary } from '../../../core/nights/night-summary';
import { PARAMETERS } from '../../../core/units/parameters';
import type { TemperatureUnit } from '../../../core/units/temperature';

const NO_BREAK_SPACE = '\u00a0';
const SIGNALS = [
  { parameter: 'temperature', label: 'Skin' },
  { parameter: 'pulse', label: 'Pulse' },
  { parameter: 'hrv', label: 'HRV' },
] as const;

export function describeNight(summary: NightSummary | null, unit: TemperatureUnit): string {
  if (!summary) return 'No night recorded';
  if (summary.insufficientReason) return 'Too little was measured to count';
  if (summary.night.exclusion) return 'You left this night out';
  const changes = SIGNALS.flatMap(({ parameter, label }) => {
    const value = PARAMETERS[parameter].getValue(summary, unit);
    const baseline = PARAMETERS[parameter].getBaseline(summary, unit);
    if (value === null || baseline === null) return [];
    const change = `${label} ${formatChangeFromBaseline(parameter, value, baseline, unit)}`;
    return change.replaceAll(' ', NO_BREAK_SPACE);
  });
  return changes.length > 0 ? changes.join(' · ') : 'No baseline to compare with yet';
}
