import type { FactValue } from '../../core/facts/fact';
import type { NightRecord } from '../../core/nights/night-record';
import type { IsoDate } from '../../core/time/day';
import type { Instant } from '../../core/time/zone';
import type { Unsubscribe } from './subscription';

export type BraceletErrorCode =
  | 'permission_denied'
  | 'bluetooth_off'
  | 'bluetooth_unsupported'
  /** Android 11 and older cannot scan while location services are off. */
  | 'location_off'
  /** No advertisement arrived, or connecting or bonding failed. */
  | 'not_found'
  /** The bracelet has since been paired with another account. */
  | 'not_owner'
  | 'timeout'
  | 'disconnected'
  | 'invalid_response';

export class BraceletError extends Error {
  readonly code: BraceletErrorCode;

  constructor(code: BraceletErrorCode, message: string) {
    super(message);
    this.name = 'BraceletError';
    this.code = code;
  }
}

export interface DiscoveredBracelet {
  serial: string;
  batteryPct: number;
}

export interface BraceletInfo extends DiscoveredBracelet {
  firmware: string;
}

export interface BraceletTarget {
  serial: string;
  /** The subject of the signed-in account. */
  ownerId: string;
}

export interface BraceletSettings {
  now: Instant;
  timeZone: string;
  sleepWindow: FactValue<'sleepWindow'>;
}

/** Enough of a night to tell whether the stored copy is current, without fetching it. */
export interface ListedNight {
  nightDate: IsoDate;
  validHours: number;
  sleepMinutes: number;
}

/** Carries one request at a time. */
export interface BraceletConnection {
  readonly info: BraceletInfo;
  configure(settings: BraceletSettings): Promise<void>;
  /** Oldest first. */
  listNights(): Promise<ListedNight[]>;
  getNight(nightDate: IsoDate): Promise<NightRecord>;
  /** Never rejects. */
  close(): Promise<void>;
}

/** Every failure, here and on a connection, is a BraceletError. */
export interface Bracelet {
  /** Requests permission, then reports each bracelet in pairing mode once. An error ends the scan. */
  scan(
    onDiscovered: (bracelet: DiscoveredBracelet) => void,
    onError: (error: BraceletError) => void,
  ): Unsubscribe;
  /** Bonds and becomes the owner. The bracelet erases the nights of a different previous owner. */
  pair(target: BraceletTarget): Promise<BraceletConnection>;
  /** Connects to a bracelet that `ownerId` has paired, on this phone or another. */
  connect(
    target: BraceletTarget,
    options: { canRequestPermission: boolean },
  ): Promise<BraceletConnection>;
}
