export interface CharacteristicAddress {
  serviceUuid: string;
  uuid: string;
}

export const NIGHT_SERVICE_UUID = '7c3e0001-5b1f-4a86-9d42-e8a6f0b3c915';

export const REQUEST_CHARACTERISTIC: CharacteristicAddress = {
  serviceUuid: NIGHT_SERVICE_UUID,
  uuid: '7c3e0002-5b1f-4a86-9d42-e8a6f0b3c915',
};

export const RESPONSE_CHARACTERISTIC: CharacteristicAddress = {
  serviceUuid: NIGHT_SERVICE_UUID,
  uuid: '7c3e0003-5b1f-4a86-9d42-e8a6f0b3c915',
};

export const BATTERY_CHARACTERISTIC: CharacteristicAddress = {
  serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
  uuid: '00002a19-0000-1000-8000-00805f9b34fb',
};

export const FIRMWARE_CHARACTERISTIC: CharacteristicAddress = {
  serviceUuid: '0000180a-0000-1000-8000-00805f9b34fb',
  uuid: '00002a26-0000-1000-8000-00805f9b34fb',
};

export const MIN_MTU = 23;

/** The opcode and handle that precede the value in an ATT write or notification. */
export const ATT_HEADER_BYTES = 3;
