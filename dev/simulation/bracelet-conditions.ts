import {
  INITIAL_SIMULATOR_STATE,
  OUTDATED_FIRMWARE,
  type SimulatorState,
  type SimulatorStore,
} from '../bracelet/simulator-state';

export const BRACELET_CONDITIONS = [
  { label: 'Bluetooth denied', field: 'isPermissionGranted', value: false },
  { label: 'Bluetooth off', field: 'isBluetoothOn', value: false },
  { label: 'Out of range', field: 'isInRange', value: false },
  { label: 'Low battery', field: 'batteryPct', value: 9 },
  { label: 'Old firmware', field: 'firmware', value: OUTDATED_FIRMWARE },
] as const;

type BraceletCondition = (typeof BRACELET_CONDITIONS)[number];

export function isConditionActive(state: SimulatorState, condition: BraceletCondition): boolean {
  return state[condition.field] === condition.value;
}

export function setCondition(
  bracelet: SimulatorStore,
  { field, value }: BraceletCondition,
  isActive: boolean,
): void {
  bracelet.setState({ [field]: isActive ? value : INITIAL_SIMULATOR_STATE[field] });
}
