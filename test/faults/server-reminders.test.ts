import { createSettingEdit } from '../../core/facts/settings';
import { toDay, toIsoDate } from '../../core/time/day';
import { buildDeviceEdit, buildFlowEdit, buildRemindersEdit } from '../support/fact-builders';
import { startTestServer } from '../support/server';
import { signUpInstallation } from '../support/server-accounts';
import { selectSize } from './fault-scale';

// Each time is 07:30 UTC in the zone's standard time, so that four runs a day cover every zone.
const REMINDER_TIMES = {
  'America/New_York': '02:30', // Skipped when summer time starts.
  'America/Chicago': '01:30', // Repeated when summer time ends.
  'America/Los_Angeles': '23:30',
  'America/Santiago': '03:30',
  'America/St_Johns': '04:00',
  'Europe/London': '07:30',
  'Asia/Kolkata': '13:00',
  'Asia/Kathmandu': '13:15',
  'Australia/Lord_Howe': '18:00',
  'Pacific/Chatham': '20:15',
  'Pacific/Kiritimati': '21:30',
  'Pacific/Pago_Pago': '20:30',
};
const ZONES = Object.keys(REMINDER_TIMES);
const UTC_RUN_TIMES = ['06:29', '06:30', '07:00', '07:30'];
const NEW_YORK_SUMMER_TIME_STARTS = ['2026-03-08', '2027-03-14'];

const FIRST_DAY = toDay('2026-03-05');
const DAY_COUNT = selectSize(33, 730);
const CYCLE_LENGTH = 28;
// Day indexes. The pregnancy begins before the second period is due.
const FIRST_PERIOD_INDEX = 2;
const PREGNANCY = { startIndex: 25, endIndex: selectSize(31, 280) };
/** Bleeding this soon after a pregnancy would not start a cycle. */
const RECOVERY_DAY_COUNT = 42;

let server;
let users;
const pushes = [];

/** Uses Intl, so that the expected times do not come from the code under test. */
function formatLocalTime(instant, timeZone) {
  return new Date(instant)
    .toLocaleString('sv-SE', { timeZone })
    .slice(0, 'YYYY-MM-DD HH:mm'.length);
}

async function createUser(zone) {
  const firstDay = toDay(formatLocalTime(`${toIsoDate(FIRST_DAY)}T07:30Z`, zone).slice(0, 10));
  const getDate = (dayIndex) => toIsoDate(firstDay + dayIndex);
  const phone = await signUpInstallation(server);
  await phone.registerPushToken(phone.subject);
  await phone.uploadEdits([
    createSettingEdit('timeZone', zone),
    buildRemindersEdit({ reminderTime: REMINDER_TIMES[zone] }),
    buildDeviceEdit({ lastSyncAt: server.clock.now() }),
    buildFlowEdit(getDate(FIRST_PERIOD_INDEX - CYCLE_LENGTH)),
  ]);
  return {
    zone,
    phone,
    getDate,
    listPushes: () => pushes.filter(({ to }) => to === phone.subject),
  };
}

function isPeriodDay(dayIndex) {
  const hasCycles =
    dayIndex <= PREGNANCY.startIndex || dayIndex > PREGNANCY.endIndex + RECOVERY_DAY_COUNT;
  return hasCycles && dayIndex % CYCLE_LENGTH === FIRST_PERIOD_INDEX;
}

/** What she does after the day's reminder. Syncing every third day leaves one due every day. */
function listEdits({ getDate, listPushes }, dayIndex) {
  const edits = [];
  if (dayIndex % 3 === 2)
    edits.push(buildDeviceEdit({ lastSyncAt: listPushes().at(-1)?.sentAt ?? null }));
  if (isPeriodDay(dayIndex)) edits.push(buildFlowEdit(getDate(dayIndex)));
  if (dayIndex === PREGNANCY.startIndex || dayIndex === PREGNANCY.endIndex) {
    const lastPeriodDate = getDate(FIRST_PERIOD_INDEX);
    const dueDate = getDate(FIRST_PERIOD_INDEX + 280);
    const endedAt = dayIndex === PREGNANCY.endIndex ? getDate(dayIndex) : null;
    edits.push({
      kind: 'pregnancy',
      id: lastPeriodDate,
      value: { lastPeriodDate, dueDate, endedAt, outcome: null },
    });
  }
  return edits;
}

beforeAll(
  async () => {
    const sender = {
      async send(message) {
        pushes.push({ ...message, sentAt: server.clock.now() });
        return { status: 'sent' };
      },
    };
    server = await startTestServer({
      time: `${toIsoDate(FIRST_DAY - 1)}T07:31Z`,
      pushSenders: { apns: sender },
    });
    const replica = await server.startReplica();
    users = await Promise.all(ZONES.map(createUser));

    for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
      const date = toIsoDate(FIRST_DAY + dayIndex);
      for (const time of UTC_RUN_TIMES) {
        server.setTime(`${date}T${time}Z`);
        await Promise.all([server.runDueJobs(), replica.runDueJobs()]);
      }
      server.setTime(`${date}T07:31Z`);
      await Promise.all(users.map((user) => user.phone.uploadEdits(listEdits(user, dayIndex))));
    }
  },
  selectSize(120_000, 600_000),
);
afterAll(() => server.close());

describe.each(ZONES)('in %s', (zone) => {
  const DAY_INDEXES = Array.from({ length: DAY_COUNT }, (_, dayIndex) => dayIndex);
  const getUser = () => users.find((user) => user.zone === zone);

  test('two servers send one reminder a day, at her reminder time', () => {
    const { getDate, listPushes } = getUser();
    const expectedTimes = DAY_INDEXES.map(getDate).map((date) => {
      const isSkipped = zone === 'America/New_York' && NEW_YORK_SUMMER_TIME_STARTS.includes(date);
      return `${date} ${isSkipped ? '03:30' : REMINDER_TIMES[zone]}`;
    });
    expect(listPushes().map(({ sentAt }) => formatLocalTime(sentAt, zone))).toEqual(expectedTimes);
  });

  test('a period reminder is sent for each predicted period, and none in pregnancy', () => {
    const types = getUser()
      .listPushes()
      .map(({ data }) => data.type);
    // The first period after a pregnancy is not predicted.
    const [beforePregnancy, , ...afterPregnancy] = DAY_INDEXES.filter(isPeriodDay);
    expect(DAY_INDEXES.filter((dayIndex) => types[dayIndex] === 'period_confirm')).toEqual([
      beforePregnancy,
      ...afterPregnancy,
    ]);
  });
});
