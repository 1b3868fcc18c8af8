import CRC32 from 'crc-32';
import { SINGLETON_ID } from '../facts/fact-kinds';
import { getFact, type FactTable } from '../facts/fact-table';

/**
 * Returns an id that is equal on every replica and does not spell out the dates in `key`. The
 * profile's stamp is the salt: the phone and the server know it, and the push service does not.
 */
export function createOpaqueId(facts: FactTable, key: string): string {
  const salt = getFact(facts, 'profile', SINGLETON_ID)?.stamp ?? 0;
  return (CRC32.str(`${salt}/${key}`) >>> 0).toString(16).padStart(8, '0');
}
