import { Buffer } from 'buffer';
import type { DiscoveredBracelet } from '../../../app/ports/bracelet';
import { serialSchema } from '../../../core/facts/field-schemas';
import { computeOwnerTag } from './owner-key';

export const ADVERTISING_MODES = { PAIRING: 0x01, PRIVATE: 0x02 } as const;

export type Advertisement =
  | { mode: 'pairing'; bracelet: DiscoveredBracelet }
  | { mode: 'private'; nonce: Uint8Array; ownerTag: Buffer };

/** Returns null for malformed `serviceData`, which any nearby device can send. */
export function decodeAdvertisement(serviceData: Buffer): Advertisement | null {
  const [mode, batteryPct] = serviceData;
  if (mode === ADVERTISING_MODES.PRIVATE) {
    const ownerTag = Buffer.from(serviceData.subarray(5));
    return { mode: 'private', nonce: serviceData.subarray(1, 5), ownerTag };
  }
  if (mode !== ADVERTISING_MODES.PAIRING) return null;

  const serial = serviceData.toString('latin1', 2);
  if (batteryPct === undefined || batteryPct > 100) return null;
  if (!serialSchema.safeParse(serial).success) return null;
  return { mode: 'pairing', bracelet: { serial, batteryPct } };
}

export function isAdvertisedBy(
  advertisement: Advertisement,
  serial: string,
  ownerKey: string,
): boolean {
  return advertisement.mode === 'pairing'
    ? advertisement.bracelet.serial === serial
    : computeOwnerTag(ownerKey, advertisement.nonce).equals(advertisement.ownerTag);
}
