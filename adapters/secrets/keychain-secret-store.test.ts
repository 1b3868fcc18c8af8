import { createKeychainLibrary } from '../../test/support/keychain-library';
import { createKeychainSecretStore } from './keychain-secret-store';

test('a secret is stored for this device only', async () => {
  const library = createKeychainLibrary();
  await createKeychainSecretStore(library).set('name', 'value');
  expect(library.entries.get('name').accessible).toMatch(/ThisDeviceOnly$/);
});

test('a locked keychain rejects instead of reporting no entry', async () => {
  const library = createKeychainLibrary();
  library.isLocked = true;
  await expect(createKeychainSecretStore(library).get('name')).rejects.toThrow('not allowed');
});

test('a write that the library reports as failed rejects', async () => {
  const library = { ...createKeychainLibrary(), setGenericPassword: async () => false };
  await expect(createKeychainSecretStore(library).set('name', 'value')).rejects.toThrow('refused');
});
