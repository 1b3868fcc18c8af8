import { createBiometricsAuthenticator } from './biometrics-authenticator';

test('a sensor check that rejects counts as available, so that the prompt is still required', async () => {
  const authenticator = createBiometricsAuthenticator({
    isSensorAvailable: () => Promise.reject(new Error('Sensor check failed')),
  });
  expect(await authenticator.isAvailable()).toBe(true);
});
