import { createNetInfoConnectivity } from '../../adapters/connectivity/netinfo-connectivity';
import { createObservable } from '../../dev/observable';
import { createSimulatedConnectivity } from '../../dev/stand-ins/simulated-connectivity';

function createNetInfoLibrary(isOnline) {
  return {
    configure() {},
    addEventListener(onChange) {
      onChange({ isConnected: isOnline.get() });
      return isOnline.subscribe((isConnected) => onChange({ isConnected }));
    },
  };
}

describe.each([
  ['the NetInfo adapter', (isOnline) => createNetInfoConnectivity(createNetInfoLibrary(isOnline))],
  ['the stand-in', createSimulatedConnectivity],
])('Connectivity: %s', (_, createConnectivity) => {
  let isOnline, reports, unsubscribe;

  beforeEach(() => {
    isOnline = createObservable(false);
    reports = [];
    unsubscribe = createConnectivity(isOnline).subscribe((report) => reports.push(report));
  });

  test('reports the current state and then each change', () => {
    isOnline.set(true);
    expect(reports).toEqual([false, true]);
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe();
    isOnline.set(true);
    expect(reports).toEqual([false]);
  });
});
