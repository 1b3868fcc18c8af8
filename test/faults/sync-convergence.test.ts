import { selectUnsentCount } from '../../app/state/selectors';
import { getFactKey } from '../../core/facts/fact';
import { startHttpTestBackend } from '../support/http-test-backend';
import { createLocalTestBackend, readServerFacts } from '../support/test-backend';
import { stopPhones } from '../support/test-phone';
import { SEED, selectSize } from './fault-scale';
import { runSyncHistory, switchAccount } from './sync-history';

const SETUP_KEYS = ['profile/current', 'timeZone/current'];

// Written apart from the merge rule, so that a fault in that rule does not hide itself.
const getPrecedence = (fact) => (fact.kind === 'night' ? fact.value.validHours : fact.stamp);

function expectLatestVersions(serverFacts, savedVersions) {
  const expectedKeys = new Set(savedVersions.map(getFactKey));
  expect(Object.keys(serverFacts).sort()).toEqual([...SETUP_KEYS, ...expectedKeys].sort());
  for (const key of expectedKeys) {
    const versions = savedVersions.filter((fact) => getFactKey(fact) === key);
    expect(versions).toContainEqual(serverFacts[key]);
    expect(getPrecedence(serverFacts[key])).toBe(Math.max(...versions.map(getPrecedence)));
  }
}

async function expectHistoryToConverge(backend, seed) {
  const startTime = backend.clock.now();
  const { accounts, phones } = await runSyncHistory(backend, seed);
  for (const account of accounts) {
    await Promise.all(
      phones.map((phone) => switchAccount(phone, account).then(phone.syncWithServer)),
    );
    await Promise.all(phones.map((phone) => phone.syncWithServer()));

    const serverFacts = await readServerFacts(backend, account);
    expectLatestVersions(serverFacts, account.savedVersions);
    for (const phone of phones) {
      expect(phone.readFacts()).toEqual(serverFacts);
      expect(phone.select(selectUnsentCount)).toBe(0);
    }
    const hasSkewedStamp = ({ kind, stamp }) =>
      kind !== 'night' && Math.abs(stamp - startTime) > 1000;
    expect(account.savedVersions.filter(hasSkewedStamp)).toEqual([]);
  }
  stopPhones();
}

describe.each([
  ['the on-device backend', createLocalTestBackend, selectSize(40, 950), 0],
  ['the server and PostgreSQL', startHttpTestBackend, selectSize(2, 50), 950],
])('three phones and two accounts on %s', (_, startBackend, historyCount, firstIndex) => {
  let backend;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  test(`converge in ${historyCount} histories of lost, duplicated and reordered messages`, async () => {
    for (let index = firstIndex; index < firstIndex + historyCount; index += 1) {
      await expectHistoryToConverge(backend, SEED * 1000 + index);
    }
  });
});
