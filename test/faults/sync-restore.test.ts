import { selectPhase, selectSignOutNotice } from '../../app/state/selectors';
import { deleteAccount } from '../../app/state/session/account-thunks';
import { buildFlowEdit, buildNightEdit } from '../support/fact-builders';
import { startHttpTestBackend } from '../support/http-test-backend';
import { createAccount, indexByKey, readServerFacts } from '../support/test-backend';
import { createReadyPhone } from '../support/test-phone';

let backend, existing, created, deleted;

async function createAccountWithPhone() {
  const account = await createAccount(backend);
  const phone = await createReadyPhone(backend, account);
  phone.saveEdits(buildFlowEdit('2026-05-01'), buildFlowEdit('2026-05-02'));
  await phone.waitUntilIdle();
  return { account, phone };
}

beforeAll(async () => {
  backend = await startHttpTestBackend();
  existing = await createAccountWithPhone();
  deleted = await createAccountWithPhone();
  const dump = await backend.server.database.dump();

  existing.phone.saveEdits(
    buildFlowEdit('2026-05-01', 'heavy'),
    { kind: 'flow', id: '2026-05-02', value: null },
    buildNightEdit('2026-05-03'),
  );
  await existing.phone.waitUntilIdle();
  created = await createAccountWithPhone();
  const deletingPhone = await createReadyPhone(backend, deleted.account);
  await deletingPhone.dispatch(deleteAccount());
  await deletingPhone.waitUntil((state) => selectSignOutNotice(state) === 'account_deleted');

  await backend.server.restoreDump(dump);
});
afterAll(() => backend.close());

describe('after the server is restored from an older dump', () => {
  test('a phone uploads the lost edits and pulls the writes made since the restore', async () => {
    const { phone, account } = existing;
    const expectedFacts = phone.readFacts();
    // These advance the account's counter past the phone's cursor, so only the epoch differs.
    const laterFacts = [4, 5, 6, 7].map((day) => ({
      ...buildFlowEdit(`2026-05-0${day}`),
      stamp: 1,
    }));
    await backend.syncClient.uploadFacts(account.session.accessToken, laterFacts);
    Object.assign(expectedFacts, indexByKey(laterFacts));

    await phone.syncWithServer();
    expect(await readServerFacts(backend, account)).toEqual(expectedFacts);
    expect(phone.readFacts()).toEqual(expectedFacts);
  });

  test('an account created after the dump stays signed in and is refilled', async () => {
    const { phone, account } = created;
    const expectedFacts = phone.readFacts();
    await phone.syncWithServer();
    expect(phone.select(selectPhase)).toBe('ready');
    expect(await readServerFacts(backend, account)).toEqual(expectedFacts);
  });

  test('a second phone of an account deleted after the dump is erased and refills nothing', async () => {
    const { phone, account } = deleted;
    await phone.syncWithServer();
    expect(phone.select(selectSignOutNotice)).toBe('account_deleted');
    const rows = await backend.server.database.query('SELECT FROM facts WHERE account_id = $1', [
      account.session.subject,
    ]);
    expect(rows).toEqual([]);
  });
});
