import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { selectFacts, selectIsSyncing } from '../../app/state/selectors';
import { signIn } from '../../app/state/session/account-thunks';
import { ServiceError } from '../../app/ports/service-error';
import { getFactKey } from '../../core/facts/fact';
import { listAllFacts } from '../../core/facts/fact-table';
import { createSettingEdit } from '../../core/facts/settings';
import { interceptCalls } from '../../dev/stand-ins/local-backend/intercept-calls';
import { createTestPhone } from './test-phone';

const PROFILE_EDIT = createSettingEdit('profile', { dateOfBirth: '1992-03-14' });
export const HOUR_MS = 3_600_000;

const runningPhones = [];

export function stopPhones() {
  runningPhones.splice(0).forEach((phone) => phone.stop());
}

afterEach(stopPhones);

/** Resolves once every promise chain that needs no I/O or timer has run. */
export function flushPromises() {
  return setImmediate();
}

export function buildCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'violet harbour lantern' };
}

/** Registers an account with no facts. `session` is one that no phone holds. */
export async function createAccount(backend) {
  const credentials = buildCredentials();
  await backend.auth.signUp(credentials);
  const code = backend.findMailedCode(credentials.email);
  return { credentials, session: await backend.auth.verifyEmail({ ...credentials, code }) };
}

export function indexByKey(facts) {
  return Object.fromEntries(facts.map((fact) => [getFactKey(fact), fact]));
}

/** Returns every version that the backend holds for `account`, by fact key. */
export async function readServerFacts(backend, account) {
  // Repeating one refresh token is allowed, as after a lost response.
  const { accessToken } = await backend.auth.refresh(account.session.refreshToken);
  const facts = [];
  let page = { cursor: null };
  do {
    page = await backend.syncClient.pullFacts(accessToken, page.cursor);
    facts.push(...page.facts);
  } while (page.hasMore);
  return indexByKey(facts);
}

/** A launched, signed-out phone. Assign `network.intercept` to alter its calls to `backend`. */
export async function createConnectedPhone(backend, overrides = {}) {
  const network = { isOnline: true, methodNames: [], intercept: (call) => call() };
  async function sendCall(call, methodName, args) {
    network.methodNames.push(methodName);
    if (!network.isOnline) throw new ServiceError('unreachable');
    return network.intercept(call, methodName, args);
  }
  const phone = createTestPhone({
    auth: interceptCalls(backend.auth, sendCall),
    syncClient: interceptCalls(backend.syncClient, sendCall),
    ...overrides,
  });
  runningPhones.push(phone);

  /** Waits for the syncs that the app starts by itself. */
  async function waitUntilIdle() {
    await flushPromises();
    while (phone.select(selectIsSyncing)) {
      await phone.waitUntil((state) => !selectIsSyncing(state));
      await flushPromises();
    }
  }

  await phone.launch();
  return {
    ...phone,
    network,
    waitUntilIdle,
    readFacts: () => indexByKey(listAllFacts(phone.select(selectFacts))),

    setOnline(isOnline) {
      network.isOnline = isOnline;
      phone.reportConnectivity(isOnline);
    },

    async signIn({ credentials }) {
      const failure = await phone.dispatch(signIn(credentials));
      if (failure) throw new Error(`signIn failed with "${failure}"`);
      await waitUntilIdle();
    },
  };
}

/** A phone that is signed in to `account`, onboarded and in sync. */
export async function createReadyPhone(backend, account, overrides = {}) {
  const phone = await createConnectedPhone(backend, overrides);
  await phone.signIn(account);
  phone.save(PROFILE_EDIT);
  await phone.waitUntilIdle();
  return phone;
}

/** Holds back the response to the next call of `methodName`, until `release` is called. */
export function holdNextResponse(phone, methodName) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.network.intercept = async (call, calledName) => {
    const response = await call();
    if (calledName !== methodName) return response;
    phone.network.intercept = (nextCall) => nextCall();
    await released;
    return response;
  };
  return { release };
}
