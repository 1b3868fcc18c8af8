// The routes come from the OpenAPI document, so a new route is covered without being listed here.
import fc from 'fast-check';
import { createDecoder, createSigner } from 'fast-jwt';
import { FACT_KINDS } from '../../core/facts/fact-kinds';
import openApiDocument from '../../docs/openapi.json';
import { buildFlowEdit, buildNight } from '../support/fact-builders';
import { startTestServer, TEST_PASSWORD } from '../support/server';
import { signInInstallation, signUpInstallation } from '../support/server-accounts';
import { SEED, selectSize } from './fault-scale';

const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security, requestBody }]) => ({
    route: `${method.toUpperCase()} ${path}`,
    needsAccessToken: security !== undefined,
    fields: Object.keys(requestBody?.content['application/json'].schema.properties ?? {}),
  })),
);
const BODY_ROUTES = ROUTES.filter(({ fields }) => fields.length > 0);
const TOKEN_ROUTES = ROUTES.filter(
  ({ needsAccessToken, fields }) => needsAccessToken || fields.includes('refreshToken'),
);
const FUZZ_OPTIONS = { seed: SEED, numRuns: selectSize(20, 200) };
const VALID_FACT = { ...buildFlowEdit('2026-05-01', 'heavy'), stamp: 99 };

let server;
let owner;
let invalidSessions;

beforeAll(async () => {
  server = await startTestServer({ time: '2025-01-01T08:00Z' });
  const expired = await server.createAccount();
  server.setTime('2026-05-10T08:00Z');
  owner = await signInInstallation(server, expired.email);
  await owner.uploadEdits([buildFlowEdit('2026-05-01')]);
  await owner.registerPushToken('owner-token');
  const revoked = (await signInInstallation(server, owner.email)).getSession();
  await server.request('POST /auth/sign-out', { body: revoked });

  const { accessToken, refreshToken } = owner.getSession();
  const removeSignature = (token) => createSigner({ algorithm: 'none' })(createDecoder()(token));
  invalidSessions = {
    missing: {},
    expired,
    revoked,
    unsigned: {
      accessToken: removeSignature(accessToken),
      refreshToken: removeSignature(refreshToken),
    },
    swapped: { accessToken: refreshToken, refreshToken: accessToken },
  };
});
afterAll(() => server.close());

/** Valid for every route. It also names the owner's account, which the server must ignore. */
function buildBody({ refreshToken }) {
  return {
    refreshToken,
    email: 'stranger@example.com',
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
    code: '000000',
    nights: [buildNight('2026-05-10')],
    facts: [VALID_FACT],
    service: 'apns',
    token: 'other-token',
    subject: owner.subject,
    accountId: owner.subject,
  };
}

function callRoute({ route, fields }, session) {
  const body = fields.length > 0 ? buildBody(session) : undefined;
  return server.request(route, { accessToken: session.accessToken, body });
}

function selectOwnerRows() {
  return server.database.query(
    `SELECT password_hash, fact, sessions::text, token
     FROM accounts JOIN facts ON facts.account_id = accounts.id
       JOIN sessions ON sessions.account_id = accounts.id
       LEFT JOIN push_tokens ON session_id = sessions.id
     WHERE accounts.id = $1 ORDER BY sessions.id, key`,
    [owner.subject],
  );
}

describe.each(TOKEN_ROUTES)('$route', (operation) => {
  test.each(['missing', 'expired', 'revoked', 'unsigned', 'swapped'])(
    'does nothing when the token is %s',
    async (tokenKind) => {
      const rowsBefore = await selectOwnerRows();
      const { status } = await callRoute(operation, invalidSessions[tokenKind]);
      // Sign-out is idempotent, so it reports success.
      expect(operation.route === 'POST /auth/sign-out' ? [204, 400] : [400, 401]).toContain(status);
      expect(await selectOwnerRows()).toEqual(rowsBefore);
    },
  );

  test("with another account's token, neither reads nor changes the owner's data", async () => {
    const rowsBefore = await selectOwnerRows();
    const response = await callRoute(operation, await server.createAccount());
    expect(response.status).toBeLessThan(300);
    expect(JSON.stringify(response)).not.toMatch(new RegExp(`${owner.subject}|2026-05-01`));
    expect(await selectOwnerRows()).toEqual(rowsBefore);
  });
});

describe('bad input', () => {
  const anyValue = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.constantFrom(
      '',
      '\u0000',
      '\ud800',
      'a\u0000@example.com',
      '0000-01-01',
      'constructor',
      -1,
      1e308,
    ),
  );
  const mutateField = (object, fields = Object.keys(object)) =>
    fc
      .tuple(fc.constantFrom(...fields), anyValue)
      .map(([field, value]) => ({ ...object, [field]: value }));
  const anyFact = fc.record({
    kind: fc.constantFrom(...Object.keys(FACT_KINDS)),
    id: fc.constantFrom(
      'current',
      '1900-01-01',
      '2026-05-01/a',
      '9999-99-99',
      'a/2026-13-45',
      '__proto__',
    ),
    value: fc.option(anyValue, { freq: 2 }),
    stamp: fc.nat(),
  });
  const anyBatches = fc.record({
    nights: fc.array(mutateField(buildNight('2026-05-10'))),
    facts: fc.array(fc.oneof(anyFact, mutateField(VALID_FACT))),
  });

  let phone;
  beforeAll(async () => {
    phone = await signUpInstallation(server);
  });

  test.each(BODY_ROUTES)('a fuzzed body for $route causes no 5xx', ({ route, fields }) => {
    const anyJson = fc.oneof(anyValue, mutateField(buildBody({}), fields), anyBatches);
    const anyBody = fc.oneof(fc.string({ unit: 'binary' }), {
      weight: 5,
      arbitrary: anyJson.map((value) => JSON.stringify(value)),
    });
    return fc.assert(
      fc.asyncProperty(anyBody, async (body) => {
        expect((await phone.request(route, body)).status).toBeLessThan(500);
      }),
      FUZZ_OPTIONS,
    );
  });

  test('a fuzzed cursor causes no 5xx', () => {
    const anyCursor = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.bigInt().map((version) => `a.${version}`),
    );
    return fc.assert(
      fc.asyncProperty(anyCursor, async (cursor) => {
        const { status } = await phone.request(`GET /sync?since=${encodeURIComponent(cursor)}`);
        expect(status).toBeLessThan(500);
      }),
      FUZZ_OPTIONS,
    );
  });

  test('fuzzed facts that are accepted cause no job to fail', async () => {
    for (const body of fc.sample(anyBatches, FUZZ_OPTIONS)) await phone.request('POST /sync', body);
    await phone.uploadEdits([VALID_FACT]);
    await server.runDueJobs();
    expect(server.logLines.filter((line) => /(job|derivation) failed/.test(line))).toEqual([]);
  });

  test.each(BODY_ROUTES)('a deeply nested body for $route is refused', async ({ route }) => {
    expect((await phone.request(route, '['.repeat(8000) + ']'.repeat(8000))).status).toBe(400);
  });

  test.each(BODY_ROUTES)('an oversize body for $route is refused', async ({ route }) => {
    const { body } = await phone.request(route, { padding: 'x'.repeat(2 * 1024 * 1024) });
    expect(body.code).toBe('payload_too_large');
  });
});

test.each(ROUTES.filter(({ fields }) => fields.includes('email')))(
  '$route does not reveal whether an address has an account',
  async ({ route }) => {
    async function observeRequest(email) {
      const mailCountBefore = server.mails.length;
      const body = { email, password: 'not the right password', code: '000000' };
      const { headers, ...response } = await server.request(route, { body });
      const mailCount = server.mails.length - mailCountBefore;
      return { ...response, headers: { ...headers, date: undefined }, mailCount };
    }
    expect(await observeRequest('unknown@example.com')).toEqual(await observeRequest(owner.email));
  },
);
