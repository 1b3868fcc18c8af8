import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { getNightId } from '../../core/nights/night-record';
import { toIsoDate } from '../../core/time/day';
import { buildNight } from '../support/fact-builders';
import { startTestServer } from '../support/server';
import { sendRequest } from '../support/server-api';
import { spawnServerProcess } from '../support/server-process';
import { waitUntil } from '../support/server-wait';
import { SEED, selectSize } from './fault-scale';

const WRITER_COUNT = 8;

let server;
let sessions;
let serverProcess;
let spareProcesses = [];

beforeEach(async () => {
  server = await startTestServer();
  sessions = [await server.createAccount(), await server.createAccount()];
  await server.stopInstances();
  serverProcess = await spawnServerProcess(server.environment);
});
afterEach(async () => {
  for (const child of await Promise.all([serverProcess, ...spareProcesses.splice(0)])) {
    await child.kill('SIGKILL');
  }
  await server.close();
});

/** Injects each fault after a random number of writes. Returns the acknowledged nights. */
async function writeDuringFaults(faultCount, injectFault) {
  const acknowledgedNights = [];
  let isWriting = true;

  // Each night is sent twice with rising validHours, to exercise both the insert and the merge.
  async function runWriter(writerIndex) {
    const { accessToken } = sessions[writerIndex % sessions.length];
    for (let index = 0; isWriting; index++) {
      const night = buildNight(toIsoDate(Math.floor(index / 2)), {
        deviceId: `BR-${writerIndex}`,
        validHours: 3 + (index % 2),
      });
      const options = { accessToken, body: { nights: [night] } };
      const response = await sendRequest(serverProcess.url, 'POST /nights', options).catch(
        () => null,
      );
      if (response?.status === 200) acknowledgedNights.push(night);
      else await sleep(50);
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, (_, index) => runWriter(index));
  try {
    const writeCounts = fc.sample(fc.integer({ min: 20, max: 200 }), {
      seed: SEED,
      numRuns: faultCount,
    });
    for (const writeCount of writeCounts) {
      const targetCount = acknowledgedNights.length + writeCount;
      await waitUntil('writes resume', () => acknowledgedNights.length >= targetCount);
      await injectFault();
    }
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }
  return acknowledgedNights;
}

async function listLostNights(acknowledgedNights) {
  const rows = await server.database.query('SELECT fact FROM facts');
  const storedHours = new Map(rows.map(({ fact }) => [fact.id, fact.value.validHours]));
  return acknowledgedNights.filter(
    (night) => (storedHours.get(getNightId(night)) ?? 0) < night.validHours,
  );
}

function cutConnections() {
  return server.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'morrow-server'`,
  );
}

function addJobs(jobCount) {
  return server.database.query(
    "SELECT graphile_worker.add_job('enqueue_due_jobs') FROM generate_series(1, $1)",
    [jobCount],
  );
}

async function countWaitingJobs() {
  return (await server.database.query('SELECT FROM graphile_worker.jobs WHERE attempts = 0'))
    .length;
}

test('no acknowledged write is lost when the server is killed', async () => {
  // Starting a server takes far longer than the writes between kills, so several start at once.
  spareProcesses = [1, 2].map(() => spawnServerProcess(server.environment));
  const acknowledgedNights = await writeDuringFaults(selectSize(2, 30), async () => {
    await serverProcess.kill('SIGKILL');
    spareProcesses.push(spawnServerProcess(server.environment));
    serverProcess = await spareProcesses.shift();
  });
  expect(await listLostNights(acknowledgedNights)).toEqual([]);
});

test('no acknowledged write is lost when the database connections are cut', async () => {
  const acknowledgedNights = await writeDuringFaults(selectSize(5, 30), cutConnections);
  expect(await listLostNights(acknowledgedNights)).toEqual([]);
});

test('the server drains its job queue and exits cleanly after connections are cut during jobs', async () => {
  for (let cutIndex = 0; cutIndex < selectSize(2, 8); cutIndex++) {
    await addJobs(200);
    await waitUntil('jobs are running', async () => (await countWaitingJobs()) < 150);
    await cutConnections();
  }
  await waitUntil('the queue is empty', async () => (await countWaitingJobs()) === 0);
  expect(await serverProcess.kill('SIGTERM')).toBe(0);
});
