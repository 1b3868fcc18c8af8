import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createAccount, createLocalTestBackend } from '../../../test/support/test-backend';
import { createReadyPhone } from '../../../test/support/test-phone';
import { PortsContext } from '../../ports/ports-context';
import { savePreferences } from '../../state/preferences/save-preferences';
import { AppLock } from './AppLock';

const CONTENT = 'Cycle day 9';
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

let phone, deviceAuthenticator, resolvePrompt;

beforeEach(async () => {
  deviceAuthenticator = {
    isAvailable: async () => true,
    authenticate: jest.fn(() => new Promise((resolve) => (resolvePrompt = resolve))),
  };
  const backend = createLocalTestBackend();
  phone = await createReadyPhone(backend, await createAccount(backend), { deviceAuthenticator });
  phone.dispatch(savePreferences({ isAppLockOn: true }));
});

async function renderApp() {
  render(
    <PortsContext value={phone.ports}>
      <Provider store={phone.getStore()}>
        <SafeAreaInsetsContext value={INSETS}>
          <AppLock>
            <Text>{CONTENT}</Text>
          </AppLock>
        </SafeAreaInsetsContext>
      </Provider>
    </PortsContext>,
  );
  await act(async () => {});
}

const answerPrompt = (isAuthenticated) => act(async () => resolvePrompt(isAuthenticated));

const setAppState = (status) => act(async () => phone.ports.lifecycle.setStatus(status));

const isContentShown = () => screen.queryByText(CONTENT) !== null;

test('the content is hidden until she authenticates', async () => {
  await renderApp();
  expect(isContentShown()).toBe(false);
  await answerPrompt(true);
  expect(isContentShown()).toBe(true);
});

test('a cancelled prompt leaves the app locked and does not reopen', async () => {
  await renderApp();
  await answerPrompt(false);
  expect(isContentShown()).toBe(false);
  expect(deviceAuthenticator.authenticate).toHaveBeenCalledTimes(1);
});

test.each([
  ['background', false],
  ['inactive', true],
])('after a return from the %s state, isContentShown is %s', async (status, expected) => {
  await renderApp();
  await answerPrompt(true);
  await setAppState(status);
  await setAppState('active');
  expect(isContentShown()).toBe(expected);
});

test('a passcode prompt that backgrounds the app still unlocks it', async () => {
  await renderApp();
  await setAppState('background');
  await answerPrompt(true);
  await setAppState('active');
  expect(isContentShown()).toBe(true);
});

test('a phone whose passcode was removed is not locked out', async () => {
  deviceAuthenticator.isAvailable = async () => false;
  await renderApp();
  expect(isContentShown()).toBe(true);
});

describe("Android's back button", () => {
  test('exits a locked app', async () => {
    await renderApp();
    await act(async () => expect(phone.ports.lifecycle.pressBack()).toBe(true));
    expect(phone.ports.lifecycle.getStatus()).toBe('background');
  });

  test('reaches the navigator after an unlock', async () => {
    await renderApp();
    await answerPrompt(true);
    expect(phone.ports.lifecycle.pressBack()).toBe(false);
  });
});
