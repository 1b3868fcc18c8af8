import { randomUUID } from 'node:crypto';
import { createSettingEdit } from '../../core/facts/settings';
import {
  buildDeviceEdit,
  buildFlowEdit,
  buildRemindersEdit,
} from '../../test/support/fact-builders';
import { startTestServer } from '../../test/support/server';
import { signInInstallation, signUpInstallation } from '../../test/support/server-accounts';

const START_TIME = '2026-10-23T07:00Z';
/** 09:00 in London, on the last day of summer time. */
const FIRST_DUE_TIME = '2026-10-24T08:00Z';
/** Makes the next period due on the date of FIRST_DUE_TIME. */
const LAST_PERIOD = buildFlowEdit('2026-09-26');

let server;
let phone;
let token;
let attempts;
let getPushResult;

beforeAll(async () => {
  const sender = {
    async send(message) {
      const time = `${new Date(server.clock.now()).toISOString().slice(0, 16)}Z`;
      attempts.push({ time, message });
      return getPushResult(message);
    },
  };
  server = await startTestServer({ pushSenders: { apns: sender, fcm: sender } });
});
afterAll(() => server.close());

beforeEach(async () => {
  await server.database.query('DELETE FROM accounts');
  server.setTime(START_TIME);
  attempts = [];
  getPushResult = jest.fn(() => ({ status: 'sent' }));
  token = randomUUID();
  phone = await signUpInstallation(server);
  await phone.registerPushToken(token);
  await phone.uploadEdits([
    createSettingEdit('timeZone', 'Europe/London'),
    buildRemindersEdit(),
    buildDeviceEdit({ lastSyncAt: Date.parse(START_TIME) }),
  ]);
});

async function runJobsAt(...times) {
  for (const time of times) {
    server.setTime(time);
    await server.runDueJobs();
  }
}

const listAttemptTimes = () => attempts.map(({ time }) => time);
const listAttemptTokens = () => attempts.map(({ message }) => message.to);
const listAttemptTypes = () => attempts.map(({ message }) => message.data.type);

describe('timing', () => {
  test('keeps the local reminder time across a clock change', async () => {
    await runJobsAt('2026-10-24T07:59Z', FIRST_DUE_TIME, '2026-10-25T08:00Z', '2026-10-25T09:00Z');
    expect(listAttemptTimes()).toEqual([FIRST_DUE_TIME, '2026-10-25T09:00Z']);
  });

  test('a late send does not move the next reminder', async () => {
    await runJobsAt('2026-10-24T10:00Z', '2026-10-25T09:00Z');
    expect(listAttemptTimes()).toEqual(['2026-10-24T10:00Z', '2026-10-25T09:00Z']);
  });

  test('drops a reminder that is more than 3 hours late', async () => {
    await runJobsAt(START_TIME, '2026-10-24T07:00Z', '2026-10-24T11:01Z');
    expect(attempts).toEqual([]);
  });

  test('moving the time later does not repeat a sent reminder', async () => {
    await runJobsAt(FIRST_DUE_TIME);
    await phone.uploadEdits([buildRemindersEdit({ reminderTime: '18:00' })]);
    await runJobsAt('2026-10-24T17:00Z');
    expect(listAttemptTimes()).toEqual([FIRST_DUE_TIME]);
  });

  test('moving the time into the past sends nothing until the next day', async () => {
    await runJobsAt('2026-10-24T07:30Z');
    await phone.uploadEdits([buildRemindersEdit({ reminderTime: '08:00' })]);
    await runJobsAt('2026-10-24T07:31Z', FIRST_DUE_TIME, '2026-10-25T08:00Z');
    expect(listAttemptTimes()).toEqual(['2026-10-25T08:00Z']);
  });

  test('an unrelated upload just after the reminder time does not cancel it', async () => {
    await runJobsAt(START_TIME);
    server.setTime('2026-10-24T08:00:10Z');
    await phone.uploadEdits([createSettingEdit('temperatureUnit', 'F')]);
    await server.runDueJobs();
    expect(listAttemptTimes()).toEqual([FIRST_DUE_TIME]);
  });

  test("warns before the bracelet's ten nights overflow", async () => {
    await runJobsAt('2026-10-31T09:00Z');
    expect(attempts[0].message.body).toContain('10 nights');
  });
});

describe('period confirmation', () => {
  beforeEach(async () => {
    await phone.uploadEdits([LAST_PERIOD]);
    await runJobsAt('2026-10-24T07:59Z');
  });

  test('has neutral text and the id of the pending confirmation', async () => {
    await runJobsAt(FIRST_DUE_TIME);
    const [confirmation] = await server.database.query('SELECT id FROM period_confirmations');
    expect(attempts.map(({ message }) => message)).toEqual([
      {
        to: token,
        id: confirmation.id,
        title: expect.not.stringMatching(/period/i),
        body: expect.not.stringMatching(/period/i),
        data: { type: 'period_confirm', confirmationId: confirmation.id },
      },
    ]);
  });

  test('is cancelled by a period logged just before it', async () => {
    await phone.uploadEdits([buildFlowEdit('2026-10-24')]);
    await runJobsAt(FIRST_DUE_TIME);
    expect(listAttemptTypes()).toEqual(['sync_reminder']);
  });

  test('is cancelled by turning notifications off', async () => {
    await phone.uploadEdits([buildRemindersEdit({ notificationsOn: false })]);
    await runJobsAt(FIRST_DUE_TIME);
    expect(attempts).toEqual([]);
  });
});

describe('push tokens', () => {
  test('each installation gets the reminder', async () => {
    await (await signInInstallation(server, phone.email)).registerPushToken('tablet', 'fcm');
    await runJobsAt(FIRST_DUE_TIME);
    expect(listAttemptTokens().sort()).toEqual([token, 'tablet']);
  });

  test("a new token replaces the installation's old one", async () => {
    await phone.registerPushToken('renewed');
    await runJobsAt(FIRST_DUE_TIME);
    expect(listAttemptTokens()).toEqual(['renewed']);
  });

  test.each([
    ['sign-out', () => server.request('POST /auth/sign-out', { body: phone.getSession() })],
    [
      'registration by another account',
      async () => (await signUpInstallation(server)).registerPushToken(token),
    ],
  ])('%s stops reminders to the token', async (_name, removeToken) => {
    await removeToken();
    await runJobsAt(FIRST_DUE_TIME);
    expect(attempts).toEqual([]);
  });

  test('a dead token is never used again', async () => {
    getPushResult.mockReturnValue({ status: 'dead_token' });
    await runJobsAt(FIRST_DUE_TIME, '2026-10-24T08:10Z', '2026-10-25T09:00Z');
    expect(listAttemptTimes()).toEqual([FIRST_DUE_TIME]);
  });
});

describe('retries', () => {
  const toTime = (minute) => `2026-10-24T08:0${minute}Z`;
  const FIRST_TEN_MINUTES = Array.from({ length: 10 }, (_, minute) => toTime(minute));

  test('back off exponentially', async () => {
    getPushResult.mockRejectedValue(new Error('connection reset'));
    await runJobsAt(...FIRST_TEN_MINUTES);
    expect(listAttemptTimes()).toEqual([0, 1, 3, 7].map(toTime));
  });

  test('honour retryAfterMs', async () => {
    getPushResult.mockReturnValueOnce({ status: 'failed', reason: '429', retryAfterMs: 300_000 });
    await runJobsAt(...FIRST_TEN_MINUTES);
    expect(listAttemptTimes()).toEqual([0, 5].map(toTime));
  });

  test('skip the installation that has the reminder', async () => {
    await (await signInInstallation(server, phone.email)).registerPushToken('tablet');
    getPushResult.mockImplementation(({ to }) => ({ status: to === token ? 'sent' : 'failed' }));
    await runJobsAt(toTime(0), toTime(1));
    expect(listAttemptTokens().sort()).toEqual([token, 'tablet', 'tablet']);
  });

  test('stop after 3 hours', async () => {
    getPushResult.mockReturnValue({ status: 'failed', reason: '503' });
    await runJobsAt(FIRST_DUE_TIME, '2026-10-24T11:01Z');
    expect(listAttemptTimes()).toEqual([FIRST_DUE_TIME]);
  });
});
