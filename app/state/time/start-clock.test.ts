import { toDay } from '../../../core/time/day';
import { buildFlowEdit } from '../../../test/support/fact-builders';
import { createAccount, createLocalTestBackend } from '../../../test/support/test-backend';
import { createTestClock, TEST_NOW } from '../../../test/support/test-clock';
import { createReadyPhone } from '../../../test/support/test-phone';
import { selectToday } from '../selectors';

let backend, account, londonPhone;

beforeEach(async () => {
  backend = createLocalTestBackend();
  account = await createAccount(backend);
  londonPhone = await createReadyPhone(backend, account);
});

test('today changes at local midnight', () => {
  londonPhone.ports.clock.update({ now: Date.parse('2026-05-11T00:00+01:00') });
  expect(londonPhone.select(selectToday)).toBe(toDay('2026-05-11'));
});

test('travel updates the timeZone fact', () => {
  londonPhone.ports.clock.update({ timeZone: 'Asia/Tokyo' });
  expect(londonPhone.getValue('timeZone')).toBe('Asia/Tokyo');
});

test('travel while the app is closed updates the timeZone fact at launch', async () => {
  londonPhone.stopApp();
  londonPhone.ports.clock.update({ timeZone: 'Asia/Tokyo' });
  await londonPhone.launchApp();
  expect(londonPhone.getValue('timeZone')).toBe('Asia/Tokyo');
});

test('a date saved again in other zones stays the same date', async () => {
  const flowsByZone = {
    'Europe/London': 'light',
    'America/Los_Angeles': 'medium',
    'Pacific/Auckland': 'heavy',
  };
  for (const [timeZone, flow] of Object.entries(flowsByZone)) {
    londonPhone.ports.clock.update({ timeZone });
    londonPhone.saveEdits(buildFlowEdit('2026-05-10', flow));
    await londonPhone.launchApp();
  }
  const flowFacts = Object.values(londonPhone.readFacts()).filter(({ kind }) => kind === 'flow');
  expect(flowFacts).toMatchObject([{ id: '2026-05-10', value: { flow: 'heavy' } }]);
});

describe('with a second phone in another zone', () => {
  let tokyoPhone;

  beforeEach(async () => {
    const clock = createTestClock(TEST_NOW + 1000, 'Asia/Tokyo');
    tokyoPhone = await createReadyPhone(backend, account, { clock });
    await londonPhone.syncWithServer();
  });

  test('launching and syncing never rewrite the timeZone fact', async () => {
    const expectedFact = tokyoPhone.readFacts()['timeZone/current'];
    for (const phone of [londonPhone, tokyoPhone, londonPhone]) {
      await phone.launchApp();
      await phone.waitUntilIdle();
      expect(phone.readFacts()['timeZone/current']).toEqual(expectedFact);
    }
  });

  test('the phone on which she saves sets the timeZone fact', () => {
    londonPhone.saveEdits(buildFlowEdit('2026-05-10'));
    expect(londonPhone.getValue('timeZone')).toBe('Europe/London');
  });
});
