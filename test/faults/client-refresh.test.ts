import { ServiceError } from '../../app/ports/service-error';
import { createSessionStore } from '../../app/state/persistence/session-store';
import { selectPhase, selectSignOutNotice } from '../../app/state/selectors';
import { sendAuthorized } from '../../app/state/session/access-token';
import { startHttpTestBackend } from '../support/http-test-backend';
import { createAccount } from '../support/test-backend';
import { MS_PER_HOUR } from '../support/test-clock';
import { createReadyPhone } from '../support/test-phone';
import { selectSize } from './fault-scale';

const LOST_RESPONSE_COUNT = selectSize(10, 100);
const PARALLEL_REQUEST_COUNT = 20;

let backend, phone;

beforeAll(async () => {
  backend = await startHttpTestBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  phone = await createReadyPhone(backend, await createAccount(backend));
});

const expireAccessToken = () => backend.advanceTime(MS_PER_HOUR);
const countRefreshes = () => phone.network.methodNames.filter((name) => name === 'refresh').length;

async function syncLosingRefreshResponse() {
  phone.network.intercept = async (call, methodName) => {
    const response = await call();
    if (methodName === 'refresh') throw new ServiceError('unreachable');
    return response;
  };
  expect(await phone.syncWithServer()).toBe(false);
  phone.network.intercept = (call) => call();
}

test(`${LOST_RESPONSE_COUNT} consecutive lost refresh responses do not sign her out`, async () => {
  expireAccessToken();
  for (let index = 0; index < LOST_RESPONSE_COUNT; index += 1) await syncLosingRefreshResponse();
  expect(await phone.syncWithServer()).toBe(true);
  expect(phone.select(selectPhase)).toBe('ready');
  expect(countRefreshes()).toBe(LOST_RESPONSE_COUNT + 1);
});

test(`${LOST_RESPONSE_COUNT} rotations that each lose a response do not sign her out`, async () => {
  for (let index = 0; index < LOST_RESPONSE_COUNT; index += 1) {
    expireAccessToken();
    await syncLosingRefreshResponse();
    expect(await phone.syncWithServer()).toBe(true);
  }
  expect(phone.select(selectPhase)).toBe('ready');
});

test(`${PARALLEL_REQUEST_COUNT} parallel 401 responses share one refresh`, async () => {
  expireAccessToken();
  const pullFirstPage = (dispatch, _, { account, ports }) =>
    dispatch(sendAuthorized(account, (token) => ports.syncClient.pullFacts(token, null)));
  await Promise.all(
    Array.from({ length: PARALLEL_REQUEST_COUNT }, () => phone.dispatch(pullFirstPage)),
  );
  expect(countRefreshes()).toBe(1);
});

test('a copy of her refresh token in use elsewhere revokes the session for both holders', async () => {
  let { session: copiedSession } = await createSessionStore(phone.ports.secrets).read();
  copiedSession = await backend.auth.refresh(copiedSession.refreshToken);
  copiedSession = await backend.auth.refresh(copiedSession.refreshToken);

  expireAccessToken();
  await phone.syncWithServer();
  expect(phone.select(selectSignOutNotice)).toBe('session_revoked');
  await expect(backend.auth.refresh(copiedSession.refreshToken)).rejects.toMatchObject({
    code: 'session_revoked',
  });
});
