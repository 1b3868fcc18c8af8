import {
  BraceletError,
  type BraceletConnection,
  type BraceletInfo,
} from '../../app/ports/bracelet';
import { decodeNight, decodeNightList, encodeNightId, encodeSettings } from './protocol/payloads';
import type { RequestClient } from './request-client';

export function createBraceletConnection(
  client: RequestClient,
  info: BraceletInfo,
  close: () => Promise<void>,
): BraceletConnection {
  return {
    info,
    close,
    async configure(settings) {
      await client.sendRequest('CONFIGURE', encodeSettings(settings));
    },
    async listNights() {
      const nights = decodeNightList(await client.sendRequest('LIST_NIGHTS'));
      if (!nights) throw new BraceletError('invalid_response', 'LIST_NIGHTS has a partial entry');
      return nights;
    },
    async getNight(nightDate) {
      const night = decodeNight(await client.sendRequest('GET_NIGHT', encodeNightId(nightDate)));
      if (night?.nightDate !== nightDate || night.deviceId !== info.serial) {
        const message =
          'GET_NIGHT returned no valid record with the expected nightDate and deviceId';
        throw new BraceletError('invalid_response', message);
      }
      return night;
    },
  };
}
