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

const APNS_SETTINGS = {
  APNS_HOST: 'localhost',
  APNS_BUNDLE_ID: 'a',
  APNS_TEAM_ID: 'a',
  APNS_KEY_ID: 'a',
};

describe.each([
  ['APNS_KEY_FILE', APNS_SETTINGS, 'a .p8 private key'],
  ['FCM_SERVICE_ACCOUNT_FILE', { FCM_URL: 'http://127.0.0.1' }, 'a JSON service account key'],
])('%s', (variable, otherSettings, fileDescription) => {
  test.each([
    ['is missing', `${__filename}.missing`],
    ['has other content', __filename],
  ])('is named, and not quoted, when its file %s', (_problem, path) => {
    expect(() => createPushSenders({ ...otherSettings, [variable]: path })).toThrow(
      new Error(`Invalid settings. ${variable}: must be the path of ${fileDescription}`),
    );
  });
});
