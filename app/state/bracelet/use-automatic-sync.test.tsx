import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { createBraceletSimulator } from '../../../dev/bracelet/bracelet-simulator';
import { createBraceletPhone } from '../../../test/support/bracelet-phone';
import { buildNight } from '../../../test/support/fact-builders';
import { selectBraceletSync } from './selectors';
import { useAutomaticSync } from './use-automatic-sync';

let simulator;
let phone;
let addEventListener;

beforeEach(async () => {
  addEventListener = jest.spyOn(AppState, 'addEventListener');
  simulator = createBraceletSimulator();
  simulator.addNight(buildNight('2026-05-09'));
  phone = await createBraceletPhone(simulator);
  await phone.pair();

  renderHook(useAutomaticSync, {
    wrapper: ({ children }) => <Provider store={phone.getStore()}>{children}</Provider>,
  });
  await phone.waitUntil((state) => selectBraceletSync(state).status !== 'running');
});

it('syncs at launch', () => {
  expect(phone.listNights()).toHaveLength(1);
});

it('syncs on a return to the foreground', async () => {
  simulator.addNight(buildNight('2026-05-10'));
  const [, notifyAppState] = addEventListener.mock.lastCall;
  notifyAppState('active');
  await waitFor(() => expect(phone.listNights()).toHaveLength(2));
});
