import { setTimeout as sleep } from 'node:timers/promises';
import { runMigrations } from 'graphile-worker';
import { createTestDatabase } from '../../test/support/database';
import { waitUntil } from '../../test/support/server-wait';
import { createPool } from '../database/pool';
import { startJobRunner } from './job-runner';

const JOB_COUNT = 20;
const log = { warn() {}, error() {} };

let database;
let pool;
let runner;

beforeEach(async () => {
  database = await createTestDatabase();
  pool = createPool(database.url, 10, log);
  await runMigrations({ pgPool: pool });
});
afterEach(async () => {
  await runner.stop();
  await pool.end();
  await database.drop();
});

/** Cuts the connection of the first statement that causes `triggerEvent`. */
function cutConnectionOnce(triggerEvent) {
  return database.query(
    `CREATE SEQUENCE call_count;
     CREATE FUNCTION cut_connection() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
       IF nextval('call_count') = 1 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF;
       RETURN NULL;
     END $$;
     CREATE TRIGGER cut_connection BEFORE ${triggerEvent} EXECUTE FUNCTION cut_connection()`,
  );
}

test.each([
  ['registers its tasks', 'INSERT ON graphile_worker._private_tasks'],
  ['completes a job', 'DELETE ON graphile_worker._private_jobs'],
])('runs every job after a connection is cut while the queue %s', async (_step, triggerEvent) => {
  await database.query(
    `SELECT graphile_worker.add_job('count', json_build_object('index', index))
     FROM generate_series(1, ${JOB_COUNT}) AS index`,
  );
  await cutConnectionOnce(triggerEvent);
  let finishedCount = 0;
  // Jobs end at different times, so that some are completed after the cut.
  const count = ({ index }) => sleep(index * 20).then(() => finishedCount++);

  runner = startJobRunner({ pool, log }, { count });

  await waitUntil('every job has run', () => finishedCount >= JOB_COUNT);
  expect(finishedCount).toBe(JOB_COUNT);
});
