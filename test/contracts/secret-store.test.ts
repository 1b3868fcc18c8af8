import { createKeychainSecretStore } from '../../adapters/secrets/keychain-secret-store';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createSecretStoreStandIn } from '../../dev/stand-ins/secret-store';
import { createKeychainLibrary } from '../support/keychain-library';

describe.each([
  ['the keychain adapter', () => createKeychainSecretStore(createKeychainLibrary())],
  ['the stand-in', () => createSecretStoreStandIn(createMemoryStorage())],
])('SecretStore: %s', (_, createSecretStore) => {
  let secrets;

  beforeEach(async () => {
    secrets = createSecretStore();
    await secrets.set('first', 'a');
  });

  test('an absent entry reads as null', async () => {
    expect(await secrets.get('second')).toBeNull();
  });

  test('a write replaces only its own entry', async () => {
    await secrets.set('second', 'b');
    await secrets.set('second', 'c');
    expect([await secrets.get('first'), await secrets.get('second')]).toEqual(['a', 'c']);
  });

  test('remove is idempotent', async () => {
    await secrets.remove('first');
    await secrets.remove('first');
    expect(await secrets.get('first')).toBeNull();
  });
});
