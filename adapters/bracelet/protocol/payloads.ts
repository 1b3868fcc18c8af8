import { Buffer } from 'buffer';
import { DateTime, Duration } from 'luxon';
import type { BraceletSettings, ListedNight } from '../../../app/ports/bracelet';
import { nightRecordSchema, type NightRecord } from '../../../core/nights/night-record';
import { toDay, toIsoDate, type IsoDate } from '../../../core/time/day';

export const PROTOCOL_VERSION = 1;

export const OPCODES = {
  HELLO: 0x01,
  BIND: 0x02,
  CONFIGURE: 0x03,
  LIST_NIGHTS: 0x04,
  GET_NIGHT: 0x05,
} as const;

export const STATUSES = {
  OK: 0x00,
  CORRUPT_REQUEST: 0x01,
  UNSUPPORTED: 0x02,
  NOT_OWNER: 0x03,
  NOT_IN_PAIRING_MODE: 0x04,
  UNKNOWN_NIGHT: 0x05,
} as const;

export const LIST_ENTRY_BYTES = 6;

export function encodeHandshake(ownerKey: string): Buffer {
  return Buffer.from([PROTOCOL_VERSION, ...Buffer.from(ownerKey, 'hex')]);
}

export function encodeSettings({ now, timeZone, sleepWindow }: BraceletSettings): Buffer {
  const localNow = DateTime.fromMillis(now, { zone: timeZone });
  const payload = Buffer.alloc(10);
  payload.writeUInt32LE(localNow.toUnixInteger(), 0);
  payload.writeInt16LE(localNow.offset, 4);
  payload.writeUInt16LE(Duration.fromISOTime(sleepWindow.start).as('minutes'), 6);
  payload.writeUInt16LE(Duration.fromISOTime(sleepWindow.end).as('minutes'), 8);
  return payload;
}

export function encodeNightId(nightDate: IsoDate): Buffer {
  const payload = Buffer.alloc(2);
  payload.writeUInt16LE(toDay(nightDate), 0);
  return payload;
}

/** Returns null unless `payload` is a whole number of entries. */
export function decodeNightList(payload: Buffer): ListedNight[] | null {
  if (payload.length % LIST_ENTRY_BYTES !== 0) return null;
  return Array.from({ length: payload.length / LIST_ENTRY_BYTES }, (_, index) => {
    const offset = index * LIST_ENTRY_BYTES;
    return {
      nightDate: toIsoDate(payload.readUInt16LE(offset)),
      validHours: payload.readUInt16LE(offset + 2) / 100,
      sleepMinutes: payload.readUInt16LE(offset + 4),
    };
  });
}

/** Returns null unless `payload` is the JSON of a valid night record. */
export function decodeNight(payload: Buffer): NightRecord | null {
  try {
    return nightRecordSchema.parse(JSON.parse(payload.toString('utf8')));
  } catch {
    return null;
  }
}
