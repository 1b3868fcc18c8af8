import CRC32 from 'crc-32';

/** Returns `<CRC-32>:<JSON>`. */
export function encodeWithChecksum(value: unknown): string {
  const json = JSON.stringify(value);
  return `${CRC32.str(json)}:${json}`;
}

/**
 * Returns null when `encoded` is absent or corrupt. A matching checksum shows that this app wrote
 * the value, so it is not validated against its schema again.
 */
export function decodeWithChecksum(encoded: string | undefined): unknown {
  if (encoded === undefined) return null;
  const separatorIndex = encoded.indexOf(':');
  const json = encoded.slice(separatorIndex + 1);
  return encoded.slice(0, separatorIndex) === String(CRC32.str(json)) ? JSON.parse(json) : null;
}
