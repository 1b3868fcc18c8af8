import { DEFAULT_SETTINGS } from '../../core/facts/settings';
import { toDay, toIsoDate } from '../../core/time/day';
import { TARGET } from '../../test/support/bluetooth';
import { buildNight } from '../../test/support/fact-builders';
import { createBraceletSimulator } from './bracelet-simulator';

const DAY_WINDOW = { start: '06:00', end: '18:00' };

let simulator;
let connection;

function configureBracelet(timeZone, sleepWindow = DEFAULT_SETTINGS.sleepWindow) {
  return connection.configure({ now: Date.parse('2026-05-09T12:00Z'), timeZone, sleepWindow });
}

function addSleep(start, end, measurements = {}) {
  simulator.addSleep({ start, end, measurements });
}

async function listValidHours() {
  const nights = await connection.listNights();
  return Object.fromEntries(nights.map((night) => [night.nightDate, night.validHours]));
}

beforeEach(async () => {
  simulator = createBraceletSimulator();
  connection = await simulator.bracelet.pair(TARGET);
  await configureBracelet('UTC');
});

test('keeps the 10 latest nights', async () => {
  for (let offset = 0; offset < 12; offset++) {
    simulator.addNight(buildNight(toIsoDate(toDay('2026-05-01') + offset)));
  }
  const dates = Object.keys(await listValidHours());
  expect([dates.length, dates[0]]).toEqual([10, '2026-05-03']);
});

describe('the sleep window', () => {
  test('counts a night across midnight under the date on which it ended', async () => {
    addSleep('2026-05-09T23:00:00Z', '2026-05-10T07:00:00Z');
    expect(await listValidHours()).toEqual({ '2026-05-10': 8 });
  });

  test('counts 3.5 hours of a sleep from 08:30 to 15:30 by default, and reports its whole span', async () => {
    addSleep('2026-05-10T08:30:00Z', '2026-05-10T15:30:00Z');
    expect(await connection.getNight('2026-05-10')).toMatchObject({
      validHours: 3.5,
      sleepStart: '2026-05-10T08:30:00Z',
      sleepEnd: '2026-05-10T15:30:00Z',
    });
  });

  test('counts all of a day sleep inside a moved window', async () => {
    await configureBracelet('UTC', DAY_WINDOW);
    addSleep('2026-05-10T08:30:00Z', '2026-05-10T15:30:00Z');
    expect(await listValidHours()).toEqual({ '2026-05-10': 7 });
  });

  test('recovers a stored day sleep when it moves', async () => {
    addSleep('2026-05-10T08:30:00Z', '2026-05-10T15:30:00Z');
    await configureBracelet('UTC', DAY_WINDOW);
    expect(await listValidHours()).toEqual({ '2026-05-10': 7 });
  });

  test('shortens no stored night when it moves', async () => {
    addSleep('2026-05-09T01:00:00Z', '2026-05-09T04:00:00Z');
    addSleep('2026-05-09T23:00:00Z', '2026-05-10T07:00:00Z');
    await configureBracelet('UTC', DAY_WINDOW);
    expect(await listValidHours()).toEqual({ '2026-05-09': 3, '2026-05-10': 8 });
  });

  test('covers the whole day when its start equals its end', async () => {
    await configureBracelet('UTC', { start: '12:00', end: '12:00' });
    addSleep('2026-05-10T08:30:00Z', '2026-05-10T15:30:00Z');
    expect(await listValidHours()).toEqual({ '2026-05-10': 7 });
  });
});

describe('two sleeps that end on one date', () => {
  test('add their durations and weight their other values by valid hours', async () => {
    addSleep('2026-05-09T23:00:00Z', '2026-05-10T02:00:00Z', { sleepMinutes: 170, pulseBpm: 60 });
    addSleep('2026-05-10T05:00:00Z', '2026-05-10T07:00:00Z', { sleepMinutes: 110, pulseBpm: 55 });
    expect(await connection.getNight('2026-05-10')).toMatchObject({
      validHours: 5,
      sleepMinutes: 280,
      pulseBpm: 58,
    });
  });

  test('take only the duration from a nap outside the window', async () => {
    addSleep('2026-05-09T23:00:00Z', '2026-05-10T07:00:00Z', { sleepMinutes: 450, pulseBpm: 58 });
    addSleep('2026-05-10T14:00:00Z', '2026-05-10T15:00:00Z', { sleepMinutes: 50, pulseBpm: 70 });
    expect(await connection.getNight('2026-05-10')).toMatchObject({
      validHours: 8,
      sleepMinutes: 500,
      pulseBpm: 58,
    });
  });
});

describe('travel', () => {
  test('keeps both sleeps of a date that repeats after crossing the date line eastwards', async () => {
    await configureBracelet('Pacific/Auckland');
    addSleep('2026-05-09T23:00:00+12:00', '2026-05-10T04:00:00+12:00');
    await configureBracelet('America/Los_Angeles');
    addSleep('2026-05-10T02:00:00-07:00', '2026-05-10T09:00:00-07:00');
    expect(await listValidHours()).toEqual({ '2026-05-10': 12 });
  });

  test('keeps both sleeps around a date skipped by crossing the date line westwards', async () => {
    await configureBracelet('America/Los_Angeles');
    addSleep('2026-05-09T23:00:00-07:00', '2026-05-10T07:00:00-07:00');
    await configureBracelet('Pacific/Auckland');
    addSleep('2026-05-11T23:00:00+12:00', '2026-05-12T07:00:00+12:00');
    expect(await listValidHours()).toEqual({ '2026-05-10': 8, '2026-05-12': 8 });
  });

  test('recovers a night slept before the bracelet learned the new offset', async () => {
    await configureBracelet('Europe/Moscow');
    addSleep('2026-05-09T23:00:00-07:00', '2026-05-10T07:00:00-07:00');
    expect(await listValidHours()).toEqual({ '2026-05-10': 3 });
    await configureBracelet('America/Los_Angeles');
    expect(await listValidHours()).toEqual({ '2026-05-10': 8 });
  });
});
