import { randomUUID } from 'node:crypto';
import { getFactKey } from '../../core/facts/fact';
import { findMailedCode } from '../../dev/inbox/mail';
import { createLocalBackend } from '../../dev/stand-ins/local-backend/local-backend';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createTestClock } from './test-clock';

/** The on-device stand-ins, shared between phones as a server would be. */
export function createLocalTestBackend() {
  const clock = createTestClock();
  const mails = [];
  return {
    ...createLocalBackend({
      storage: createMemoryStorage(),
      clock,
      isOnline: () => true,
      sendMail: (mail) => mails.push(mail),
    }),
    clock,
    findMailedCode: (email) => findMailedCode(mails, email),
    advanceTime: (durationMs) => clock.update({ now: clock.now() + durationMs }),
    async close() {},
  };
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
