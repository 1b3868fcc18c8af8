import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { getSetting } from '../../../core/facts/settings';
import { formatParameterChange, formatParameterValue } from '../../../core/format/parameters';
import { capitalizeText } from '../../../core/format/text';
import type { NightSummary } from '../../../core/nights/night-summary';
import { MISSING_VALUE } from '../../../core/report/figure';
import {
  getTemperatureDeviation,
  PARAMETERS,
  type ParameterId,
} from '../../../core/units/parameters';
import type { TemperatureUnit } from '../../../core/units/temperature';
import { useFacts } from '../../state/hooks';
import { Tile, TileGrid } from '../../ui/tiles';

const NOT_MEASURED = { value: MISSING_VALUE, caption: 'Not measured' };
const NO_BASELINE = 'No baseline yet';

function describeTemperature(summary: NightSummary, unit: TemperatureUnit) {
  const reading = PARAMETERS.temperature.getValue(summary, unit);
  if (reading === null) return NOT_MEASURED;
  const deviation = getTemperatureDeviation(summary, unit);
  if (deviation === null) {
    return { value: formatParameterValue('temperature', reading, unit), caption: NO_BASELINE };
  }
  return {
    value: formatParameterChange('temperature', deviation, unit),
    caption: summary.isProvisional ? 'Provisional' : 'From your baseline',
  };
}

function describePulse({ night, baseline }: NightSummary) {
  if (night.pulseBpm === undefined) return NOT_MEASURED;
  const usualPulse = baseline?.means.pulseBpm;
  return {
    value: `${Math.round(night.pulseBpm)} bpm`,
    caption: usualPulse === undefined ? NO_BASELINE : `Baseline ${Math.round(usualPulse)} bpm`,
  };
}

function describeSleep(summary: NightSummary, unit: TemperatureUnit) {
  const hours = PARAMETERS.sleep.getValue(summary, unit);
  if (hours === null) return NOT_MEASURED;
  return {
    value: formatParameterValue('sleep', hours, unit),
    caption: summary.sleepScore === null ? undefined : `Quality ${summary.sleepScore} of 100`,
  };
}

function describeStress({ night, stressLevel }: NightSummary) {
  if (night.hrvMs === undefined) return NOT_MEASURED;
  if (stressLevel === null) return { ...NOT_MEASURED, caption: NO_BASELINE };
  return { value: capitalizeText(stressLevel), caption: 'From heart rhythm' };
}

export function NightTiles({ summary }: { summary: NightSummary }) {
  const navigation = useNavigation();
  const unit = getSetting(useFacts(), 'temperatureUnit');
  const createChartOpener = (parameter: ParameterId) => () =>
    navigation.navigate('Tabs', { screen: 'Charts', params: { parameter } });
  return (
    <TileGrid>
      <Tile
        icon={Thermometer}
        label="Temperature"
        {...describeTemperature(summary, unit)}
        onPress={createChartOpener('temperature')}
      />
      <Tile
        icon={HeartPulse}
        label="Resting pulse"
        {...describePulse(summary)}
        onPress={createChartOpener('pulse')}
      />
      <Tile
        icon={Moon}
        label="Sleep"
        {...describeSleep(summary, unit)}
        onPress={createChartOpener('sleep')}
      />
      <Tile
        icon={Gauge}
        label="Stress"
        {...describeStress(summary)}
        onPress={createChartOpener('stress')}
      />
    </TileGrid>
  );
}
