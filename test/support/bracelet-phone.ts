import { pairBracelet } from '../../app/state/bracelet/pairing';
import { selectFacts } from '../../app/state/selectors';
import { listFacts } from '../../core/facts/fact-table';
import { createAccount, createLocalTestBackend } from './test-backend';
import { createReadyPhone } from './test-phone';

/** A signed-in phone whose Bluetooth reaches `simulator`. */
export async function createBraceletPhone(simulator, overrides = {}) {
  const backend = createLocalTestBackend();
  const ports = { bracelet: simulator.bracelet, ...overrides };
  const phone = await createReadyPhone(backend, await createAccount(backend), ports);
  return {
    ...phone,
    signInToNewAccount: async () => phone.signIn(await createAccount(backend)),
    pairBracelet: () => phone.dispatch(pairBracelet(simulator.getState().serial)),
    listNights: () => listFacts(phone.select(selectFacts), 'night').map(({ value }) => value),
  };
}
