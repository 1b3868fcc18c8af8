import { createAndroidPermission } from './android-permission';

test('Android 12 has permission although it reports POST_NOTIFICATIONS as denied', async () => {
  const permissionsAndroid = { check: async () => false, request: async () => 'never_ask_again' };
  const permission = createAndroidPermission({ Version: 32 }, permissionsAndroid);
  expect(await permission.requestPermission()).toBe(true);
  expect(await permission.hasPermission()).toBe(true);
});
