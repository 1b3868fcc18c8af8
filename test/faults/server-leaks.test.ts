import {
  buildFlowEdit,
  buildNight,
  buildNightEdit,
  buildRemindersEdit,
} from '../support/fact-builders';
import { startTestServer, TEST_PASSWORD } from '../support/server';
import { signUpInstallation } from '../support/server-accounts';

const MARKED_TEXT = 'MARKEDTEXT';
const MARKED_PULSE = 61.234567;
const MARKED_DATE = '2026-04-12';
const MARKERS = [MARKED_TEXT, String(MARKED_PULSE), MARKED_DATE, TEST_PASSWORD];
const EMAIL = 'marked-address@example.com';
const PUSH_TOKEN = 'marked-push-token';

let server;
let phone;
const errorResponses = [];
const pushes = [];

/** Makes writes to `table` fail with an error that quotes the row, as PostgreSQL's own can. */
function breakTable(table) {
  return server.database.query(
    `CREATE OR REPLACE FUNCTION raise_row() RETURNS trigger LANGUAGE plpgsql
       AS $$ BEGIN RAISE E'refused\\n    at %', NEW USING DETAIL = NEW::text; END $$;
     CREATE TRIGGER raise_row BEFORE INSERT ON ${table} FOR EACH ROW EXECUTE FUNCTION raise_row()`,
  );
}

async function sendFailingRequests() {
  const note = { kind: 'note', id: `${MARKED_DATE}/b`, value: MARKED_TEXT, stamp: 1 };
  const invalidFacts = [
    { ...note, kind: MARKED_TEXT },
    { ...note, id: MARKED_TEXT },
    { ...note, id: '2099-01-01/a' },
    { ...note, value: MARKED_TEXT.repeat(100) },
    { ...buildFlowEdit(MARKED_DATE, MARKED_TEXT), stamp: 1 },
  ];
  await breakTable('facts');
  for (const [route, body] of [
    ['POST /sync', { facts: invalidFacts }],
    ['POST /sync', { facts: [note] }],
    ['POST /sync', `{"facts": ${MARKED_TEXT}`],
    ['POST /nights', { nights: [buildNight(MARKED_DATE, { validHours: MARKED_PULSE })] }],
    ['POST /nights', { nights: [buildNight('2026-05-01', { pulseBpm: MARKED_PULSE })] }],
    [`GET /sync?since=${MARKED_TEXT}`],
    [`GET /${MARKED_TEXT}`],
    [`GET /%${MARKED_TEXT}`],
    ['POST /auth/sign-in', { email: EMAIL, password: MARKED_TEXT }],
    ['POST /auth/sign-in', { email: MARKED_TEXT, password: TEST_PASSWORD }],
    ['POST /auth/refresh', { refreshToken: MARKED_TEXT }],
  ]) {
    errorResponses.push(await phone.request(route, body));
  }
}

beforeAll(async () => {
  const failingSender = {
    async send(message) {
      pushes.push(message);
      throw new Error(`could not reach ${message.to}`);
    },
  };
  server = await startTestServer({
    time: '2026-05-10T08:00Z',
    pushSenders: { apns: failingSender },
  });
  phone = await signUpInstallation(server, EMAIL);
  await phone.registerPushToken(PUSH_TOKEN);
  await phone.uploadEdits([
    buildRemindersEdit(),
    buildFlowEdit(MARKED_DATE),
    buildNightEdit(MARKED_DATE, { pulseBpm: MARKED_PULSE }),
    { kind: 'note', id: `${MARKED_DATE}/a`, value: MARKED_TEXT },
  ]);
  await phone.pullAllFacts();
  await phone.request('POST /auth/sign-up', { email: EMAIL, password: TEST_PASSWORD });
  await phone.request('POST /auth/request-password-reset', { email: EMAIL });
  await sendFailingRequests();

  server.setTime('2026-05-10T09:00Z');
  await server.runDueJobs();
  await breakTable('cycles');
  server.setTime('2026-05-11T00:00Z');
  await server.runDueJobs();
});
afterAll(() => server.close());

function findMarkers(output, markers) {
  return markers.filter((marker) => JSON.stringify(output).includes(marker));
}

test('the scenario reaches every failure that is logged', () => {
  expect(server.logLines.map((line) => JSON.parse(line).msg)).toEqual(
    expect.arrayContaining(['request failed', 'derivation failed', 'push failed']),
  );
});

test('the log has no health data, address or token', () => {
  const { accessToken, refreshToken, subject } = phone.getSession();
  const identifiers = [EMAIL, PUSH_TOKEN, accessToken, refreshToken, subject];
  expect(findMarkers(server.logLines, [...MARKERS, ...identifiers])).toEqual([]);
});

test('error responses quote no submitted value', () => {
  expect(findMarkers(errorResponses, MARKERS)).toEqual([]);
});

test('mail and push text have no marker', () => {
  expect(findMarkers([server.mails, pushes], MARKERS)).toEqual([]);
});

test('mail and push text do not say what the app is for', () => {
  const pushTexts = pushes.map(({ title, body }) => [title, body]);
  expect(JSON.stringify([server.mails, pushTexts])).not.toMatch(
    /period|fertil|pregnan|cycle|ovulat/i,
  );
});
