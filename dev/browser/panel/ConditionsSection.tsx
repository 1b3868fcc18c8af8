import {
  BRACELET_CONDITIONS,
  isConditionActive,
  setCondition,
} from '../../simulation/bracelet-conditions';
import { useObservable, useSimulation } from '../simulation-hooks';
import { PanelSection, PanelSwitch } from './controls';

export function ConditionsSection() {
  const { state, bracelet } = useSimulation();
  const isOnline = useObservable(state.isOnline);
  const braceletState = useObservable(state.bracelet);
  return (
    <PanelSection title="Phone and bracelet">
      <PanelSwitch
        label="Airplane mode"
        isOn={!isOnline}
        onChange={(isOn) => state.isOnline.set(!isOn)}
      />
      {BRACELET_CONDITIONS.map((condition) => (
        <PanelSwitch
          key={condition.label}
          label={condition.label}
          isOn={isConditionActive(braceletState, condition)}
          onChange={(isOn) => setCondition(bracelet, condition, isOn)}
        />
      ))}
    </PanelSection>
  );
}
