import { openRawStore } from '../../../test/support/account-storage';
import { buildFlowEdit } from '../../../test/support/fact-builders';
import { createAccount, createLocalTestBackend } from '../../../test/support/test-backend';
import { MS_PER_HOUR, TEST_NOW } from '../../../test/support/test-clock';
import { createReadyPhone } from '../../../test/support/test-phone';
import { writeMetadata } from '../persistence/account-store';

const FLOW = { ...buildFlowEdit('2026-05-01'), stamp: 5 };
const FLOW_KEY = 'flow/2026-05-01';

let backend, account, phone;

beforeEach(async () => {
  backend = createLocalTestBackend();
  account = await createAccount(backend);
  phone = await createReadyPhone(backend, account);
});

/** Syncs once, with `fact` added to the pulled page. */
async function pullFact(fact) {
  phone.network.intercept = async (call, methodName) =>
    methodName === 'pullFacts' ? { ...(await call()), facts: [fact] } : call();
  await phone.syncWithServer();
  phone.network.intercept = (call) => call();
}

/** Launches the app on the store of an earlier release, which pulled `fact` but did not support it. */
async function launchAfterUpdate(fact) {
  const { metadata } = phone.select((state) => state.sync);
  writeMetadata(await openRawStore(phone, account), { ...metadata, unsupportedFacts: [fact] });
  await phone.launchApp();
  await phone.waitUntilIdle();
}

describe('a fact from a newer release', () => {
  test.each([
    ['kind', { ...FLOW, kind: 'mood' }],
    ['value', { ...FLOW, value: { ...FLOW.value, flow: 'very_heavy' } }],
  ])('with an unknown %s does not reach the screens', async (_, fact) => {
    const expectedFacts = phone.readFacts();
    await pullFact(fact);
    expect(phone.readFacts()).toEqual(expectedFacts);
  });

  test('keeps a field that this release does not know', async () => {
    const fact = { ...FLOW, value: { ...FLOW.value, volumeMl: 20 } };
    await pullFact(fact);
    expect(phone.readFacts()[FLOW_KEY]).toEqual(fact);
  });

  test('is kept across a launch', async () => {
    const fact = { ...FLOW, kind: 'mood' };
    await pullFact(fact);
    await phone.launchApp();
    expect(phone.select((state) => state.sync.metadata.unsupportedFacts)).toEqual([fact]);
  });

  test('appears after the app is updated', async () => {
    await launchAfterUpdate(FLOW);
    expect(phone.readFacts()[FLOW_KEY]).toEqual(FLOW);
  });

  test('stays deleted when its tombstone is pulled after the update', async () => {
    phone.network.isOnline = false;
    await launchAfterUpdate(FLOW);
    phone.network.isOnline = true;
    await pullFact({ ...FLOW, value: null, stamp: FLOW.stamp + 1 });
    expect(phone.readFacts()[FLOW_KEY].value).toBeNull();
  });
});

test('a suspension of the app during a pull does not shift later stamps', async () => {
  phone.network.intercept = async (call) => {
    const response = await call();
    phone.setOnline(false);
    phone.ports.clock.update({ now: TEST_NOW + MS_PER_HOUR });
    return response;
  };
  await phone.syncWithServer();
  phone.saveEdits(buildFlowEdit('2026-05-01'));
  expect(phone.readFacts()[FLOW_KEY].stamp).toBe(TEST_NOW + MS_PER_HOUR);
});
