import { createPushSenders } from './push-senders';

test('disables a service that has no settings', () => {
  expect(createPushSenders({})).toEqual({});
});

test.each([
  [{ APNS_KEY_ID: 'KEY1234567' }, 'APNS_HOST: must be set'],
  [{ FCM_URL: 'http://127.0.0.1' }, 'FCM_SERVICE_ACCOUNT_FILE: must be set'],
])('refuses the incomplete settings %j', (environment, expectedMessage) => {
  expect(() => createPushSenders(environment)).toThrow(expectedMessage);
});
