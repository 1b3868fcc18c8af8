import { createNetInfoConnectivity } from './netinfo-connectivity';

test("NetInfo's third-party reachability probe is turned off", () => {
  const configure = jest.fn();
  createNetInfoConnectivity({ configure });
  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test('an unknown connection state counts as online', () => {
  const listener = jest.fn();
  const addEventListener = (onChange) => onChange({ isConnected: null });
  createNetInfoConnectivity({ configure: jest.fn(), addEventListener }).subscribe(listener);
  expect(listener).toHaveBeenCalledWith(true);
});
