import { createBluetoothPermission } from './bluetooth-permission';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function createPermissionsAndroid(grantedNames) {
  return {
    check: async (name) => grantedNames.includes(name),
    requestMultiple: async (names) =>
      Object.fromEntries(
        names.map((name) => [name, grantedNames.includes(name) ? 'granted' : 'never_ask_again']),
      ),
  };
}

describe.each(['isGranted', 'requestGrant'])('%s', (method) => {
  test.each([
    ['android', 31, [SCAN, CONNECT], true],
    ['android', 31, [SCAN, LOCATION], false],
    ['android', 30, [LOCATION], true],
    ['android', 30, [SCAN, CONNECT], false],
    ['ios', '18.2', [], true],
  ])('on %s %s with %j is %s', async (OS, Version, grantedNames, expected) => {
    const permission = createBluetoothPermission(
      { OS, Version },
      createPermissionsAndroid(grantedNames),
    );
    expect(await permission[method]()).toBe(expected);
  });
});
