import type { LucideIcon } from 'lucide-react-native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Droplet from 'lucide-react-native/icons/droplet';
import Equal from 'lucide-react-native/icons/equal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {
  formatChangeMagnitude,
  formatParameterNumber,
  formatParameterValue,
} from '../../../core/format/parameters';
import { formatCount } from '../../../core/format/text';
import type { Insight } from '../../../core/insights/insights';
import { PARAMETERS, type ParameterId } from '../../../core/units/parameters';
import type { TemperatureUnit } from '../../../core/units/temperature';

interface InsightText {
  icon: LucideIcon;
  finding: string;
  evidence: string;
}

export function describeInsight(
  insight: Insight,
  parameter: ParameterId,
  unit: TemperatureUnit,
): InsightText {
  const name = PARAMETERS[parameter].label.toLowerCase();
  const describeChange = (change: number) =>
    `Your ${name} is about ${formatChangeMagnitude(parameter, change, unit)} ${getComparative(parameter, change)}`;

  switch (insight.code) {
    case 'after_ovulation': {
      const { change, cycleCount } = insight;
      const evidence = `From ${formatCount(cycleCount, 'confirmed cycle')}`;
      if (change === null)
        return {
          icon: Equal,
          finding: `Your ${name} shows no clear change after ovulation.`,
          evidence,
        };
      return {
        icon: change > 0 ? TrendingUp : TrendingDown,
        finding: `${describeChange(change)} after ovulation.`,
        evidence,
      };
    }
    case 'during_period':
      return {
        icon: Droplet,
        finding: `${describeChange(insight.change)} during your period.`,
        evidence: `From ${formatCount(insight.cycleCount, 'cycle')}`,
      };
    case 'ovulation_timing': {
      const { earliestCycleDay, latestCycleDay, lutealLength, cycleCount } = insight;
      const timing =
        earliestCycleDay === latestCycleDay
          ? `around day ${earliestCycleDay}`
          : `between days ${earliestCycleDay} and ${latestCycleDay}`;
      return {
        icon: CalendarRange,
        finding: `You tend to ovulate ${timing}, with about ${formatCount(lutealLength, 'day')} of your cycle to go.`,
        evidence: `From ${formatCount(cycleCount, 'confirmed cycle')}`,
      };
    }
    case 'usual_range': {
      const low = formatParameterNumber(parameter, insight.low);
      const high = formatParameterValue(parameter, insight.high, unit);
      const isFlat = low === formatParameterNumber(parameter, insight.high);
      return {
        icon: MoveVertical,
        finding: `On most nights your ${name} is ${isFlat ? 'about' : `between ${low} and`} ${high}.`,
        evidence: `From ${formatCount(insight.nightCount, 'night')} in the last 3 months`,
      };
    }
  }
}

function getComparative(parameter: ParameterId, change: number): string {
  if (parameter === 'sleep') return change > 0 ? 'longer' : 'shorter';
  return change > 0 ? 'higher' : 'lower';
}
