import 'react-native-get-random-values';

/** Hermes has no `crypto`. The import above backs this method with the system's generator. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export function getRandomValues(bytes: Uint8Array): Uint8Array {
  return crypto.getRandomValues(bytes);
}
