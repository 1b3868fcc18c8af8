import { createBiometricsAuthenticator } from '../../adapters/authenticator/biometrics-authenticator';
import { createSimulatedAuthenticator } from '../../dev/stand-ins/simulated-authenticator';

/** A phone that has no enrolled biometrics. */
function createAdapter(showPrompt, { hasPasscode = true } = {}) {
  return createBiometricsAuthenticator({
    isSensorAvailable: async () => ({ available: false, isDeviceSecure: hasPasscode }),
    authenticateWithOptions: async ({ title, allowDeviceCredentials }) => ({
      success: allowDeviceCredentials && (await showPrompt({ title })),
    }),
  });
}

describe.each([
  ['the biometrics adapter', createAdapter],
  ['the stand-in', createSimulatedAuthenticator],
])('DeviceAuthenticator: %s', (_, createAuthenticator) => {
  test('is available with only a passcode', async () => {
    expect(await createAuthenticator(jest.fn()).isAvailable()).toBe(true);
  });

  test.each([true, false])('resolves to the prompt result %s', async (isAccepted) => {
    const authenticator = createAuthenticator(async () => isAccepted);
    expect(await authenticator.authenticate('Unlock')).toBe(isAccepted);
  });

  test('shows promptTitle', async () => {
    const showPrompt = jest.fn();
    await createAuthenticator(showPrompt).authenticate('Unlock');
    expect(showPrompt.mock.lastCall[0].title).toBe('Unlock');
  });
});

test('the biometrics adapter is unavailable without a passcode', async () => {
  expect(await createAdapter(jest.fn(), { hasPasscode: false }).isAvailable()).toBe(false);
});

test('the biometrics adapter resolves to false when the library rejects', async () => {
  const authenticator = createAdapter(() => Promise.reject(new Error('Too many attempts')));
  expect(await authenticator.authenticate('Unlock')).toBe(false);
});
