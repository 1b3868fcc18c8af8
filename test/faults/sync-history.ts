import { selectPhase } from '../../app/state/selectors';
import { signIn, signOut } from '../../app/state/session/account-thunks';
import { getFactKey } from '../../core/facts/fact';
import { createRandom } from '../../dev/random';
import { buildFlowEdit, buildNightEdit } from '../support/fact-builders';
import { createAccount } from '../support/test-backend';
import { createTestClock, MS_PER_HOUR } from '../support/test-clock';
import { createReadyPhone, flushPromises } from '../support/test-phone';
import { createUnreliableNetwork } from './sync-network';

const STEP_COUNT = 120;

// Few dates, so that phones often write the same key.
const DATES = ['2026-05-01', '2026-05-02', '2026-05-03'];

/**
 * Runs one seeded history of three phones that share two accounts, and stops the faults. Each
 * account's `savedVersions` lists every version that any phone saved for it.
 */
export async function runSyncHistory(backend, seed) {
  const { drawIndex } = createRandom(seed);
  const pickItem = (items) => items[drawIndex(items.length)];
  const network = createUnreliableNetwork(drawIndex);

  const accounts = await Promise.all(
    ['BR-FIRST', 'BR-SECOND'].map(async (serial) => ({
      ...(await createAccount(backend)),
      serial,
      savedVersions: [],
    })),
  );
  const phones = [];
  for (const account of [accounts[0], ...accounts]) {
    const skewMs = (drawIndex(97) - 48) * MS_PER_HOUR;
    const clock = { ...createTestClock(), now: () => backend.clock.now() + skewMs };
    const phone = {
      ...(await createReadyPhone(backend, account, { clock })),
      account,
      launchCount: 0,
    };
    phone.network.intercept = (call, methodName) => sendFromProcess(phone, call, methodName);
    phones.push(phone);
  }

  // A response to a process that has ended never arrives.
  async function sendFromProcess(phone, call, methodName) {
    const { launchCount } = phone;
    const response = network.intercept(call, methodName);
    await response.catch(() => {});
    return phone.launchCount === launchCount ? response : new Promise(() => {});
  }

  function saveEdits(phone, ...edits) {
    // No screen can save before the first pull has finished.
    if (phone.select(selectPhase) === 'restoring') return;
    if (!phone.saveEdits(...edits)) throw new Error(`a save failed with seed ${seed}`);
    const facts = phone.readFacts();
    phone.account.savedVersions.push(...edits.flatMap((edit) => facts[getFactKey(edit)] ?? []));
  }

  function rewriteNote(phone) {
    const notes = Object.values(phone.readFacts()).filter(
      ({ kind, value }) => kind === 'note' && value,
    );
    const replacedNote = pickItem([null, ...notes]);
    const id = `${pickItem(DATES)}/${phone.account.savedVersions.length}`;
    const deletions = replacedNote ? [{ kind: 'note', id: replacedNote.id, value: null }] : [];
    saveEdits(phone, { kind: 'note', id, value: phone.account.serial }, ...deletions);
  }

  function saveNight(phone) {
    const reading = { deviceId: phone.account.serial, validHours: drawIndex(100_000) / 10_000 };
    saveEdits(phone, buildNightEdit(pickItem(DATES), reading));
  }

  const saveFlow = (phone) =>
    saveEdits(phone, buildFlowEdit(pickItem(DATES), pickItem(['light', 'medium', 'heavy'])));
  const deleteFlow = (phone) =>
    saveEdits(phone, { kind: 'flow', id: pickItem(DATES), value: null });

  function restartApp(phone) {
    phone.launchCount += 1;
    return phone.launchApp();
  }

  const weightedSteps = [
    [24, network.deliverRandomMessage],
    [4, saveFlow],
    [2, deleteFlow],
    [2, rewriteNote],
    [2, saveNight],
    [4, (phone) => phone.ports.clock.update()],
    [1, restartApp],
    [1, (phone) => switchAccount(phone, pickItem(accounts))],
  ].flatMap(([weight, step]) => Array(weight).fill(step));

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    // Some steps share an instant, so that stamps tie.
    backend.advanceTime(drawIndex(2));
    await pickItem(weightedSteps)(pickItem(phones));
    await flushPromises();
  }
  await network.stopFaults();
  return { accounts, phones };
}

export async function switchAccount(phone, account) {
  if (phone.account === account) return;
  const failure =
    (await phone.dispatch(signOut())) ?? (await phone.dispatch(signIn(account.credentials)));
  if (failure) throw new Error(`switchAccount failed with "${failure}"`);
  phone.account = account;
}
