import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildNights, WARM_NIGHT } from '../../test/support/cycle-builder';
import { parseHistory } from './history';
import { replayHistory } from './replay';

function buildLine(overrides = {}) {
  const nights = [...buildNights(15, 28, WARM_NIGHT), ...buildNights(1, 14)];
  return JSON.stringify({
    id: 'a',
    timeZone: 'Europe/London',
    typicalCycleLength: 28,
    typicalPeriodLength: 5,
    from: '2026-03-01',
    to: '2026-03-29',
    periodLogs: [
      { date: '2026-03-01', flow: 'medium' },
      { date: '2026-03-29', flow: 'heavy' },
    ],
    nights: nights.map(({ value }) => ({ ...value, deviceId: undefined })),
    ...overrides,
  });
}

const replayLine = (overrides) => replayHistory(parseHistory(buildLine(overrides)));

describe('replayHistory', () => {
  test('reports each morning', () => {
    expect(replayLine().mornings[8]).toEqual({
      date: '2026-03-09',
      cycleDay: 9,
      fertility: 'fertile',
      fertileConfirmed: false,
      nextPeriod: '2026-03-29',
      tempDeviationC: 0,
      stressLevel: 'low',
      sleepScore: 88,
    });
  });

  test('reports the cycles as known on the last day', () => {
    expect(replayLine().cycles).toMatchObject([
      {
        startDate: '2026-03-01',
        endDate: '2026-03-28',
        fertileStart: '2026-03-09',
        fertileEnd: '2026-03-15',
        fertileConfirmed: true,
        ovulationEstimate: '2026-03-14',
        state: 'closed',
      },
      { startDate: '2026-03-29', endDate: null, fertileStart: null, state: 'open' },
    ]);
  });

  test('uses records dated before "from"', () => {
    expect(replayLine({ from: '2026-03-20' }).mornings).toEqual(replayLine().mornings.slice(19));
  });

  test('ignores records dated after "to"', () => {
    expect(replayLine({ to: '2026-03-16' }).cycles).toMatchObject([
      { state: 'open', fertileConfirmed: false },
    ]);
  });

  test('gives the same mornings whatever comes later', () => {
    expect(replayLine({ to: '2026-03-16' }).mornings).toEqual(replayLine().mornings.slice(0, 16));
  });

  test('gives no status or period during a pregnancy', () => {
    const { mornings } = replayLine({ pregnancies: [{ lastPeriodDate: '2026-03-01' }] });
    expect(mornings.at(-1)).toMatchObject({ fertility: null, nextPeriod: null });
  });
});

describe('parseHistory', () => {
  test.each([
    [{ from: '2026-02-30' }, 'from: must be a calendar date'],
    [{ to: '2026-01-01' }, 'to: must not be before "from"'],
    [
      { pregnancies: [{ lastPeriodDate: '2026-03-01', endedAt: '2026-02-01' }] },
      'pregnancies[0].endedAt: must not be before',
    ],
    [{ nights: [{ nightDate: '2026-03-02' }] }, 'nights[0].validHours:'],
    [{ periodLogs: [{ date: '2026-03-01', flow: 'some' }] }, 'periodLogs[0].flow:'],
  ])('names the invalid field of %j', (overrides, message) => {
    expect(() => parseHistory(buildLine(overrides))).toThrow(message);
  });
});

test('the command reports a bad line by number and replays the others', () => {
  const directory = mkdtempSync(join(tmpdir(), 'replay-'));
  const path = join(directory, 'histories.jsonl');
  writeFileSync(path, `\uFEFF${buildLine()}\r\n\r\n{"id":\r\n${buildLine({ id: 'b' })}`);
  const result = spawnSync('npm', ['run', '-s', 'replay', '--', path], { encoding: 'utf8' });
  rmSync(directory, { recursive: true });

  expect(
    result.stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).id),
  ).toEqual(['a', 'b']);
  expect(result.stderr).toContain('line 3:');
  expect(result.status).toBe(1);
});
