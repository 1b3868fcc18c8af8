import { toIsoDate } from '../../core/time/day';
import { buildNight } from '../support/fact-builders';
import { startTestServer } from '../support/server';
import { sendRequest } from '../support/server-api';
import { selectSize } from './fault-scale';

const WRITER_COUNT = 16;
const WRITE_COUNT = selectSize(800, 10_000);

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a paged reader skips no row while writers on two servers race it', async () => {
  const serverUrls = [server.url, (await server.startReplica()).url];
  const { accessToken } = await server.createAccount();

  async function runWriter(writerIndex) {
    const buildOwnNight = (day) => buildNight(toIsoDate(day), { deviceId: `BR-${writerIndex}` });
    for (let day = 0; day < WRITE_COUNT / WRITER_COUNT; day++) {
      // Repeating a stored night sends every second batch through the merge transaction.
      const nights = (day % 2 === 0 ? [day] : [day - 1, day]).map(buildOwnNight);
      await sendRequest(serverUrls[writerIndex % 2], 'POST /nights', {
        accessToken,
        body: { nights },
      });
    }
  }

  const pulledIds = [];
  let page = { cursor: '' };
  async function pullToEnd() {
    do {
      page = (await server.request(`GET /sync?since=${page.cursor}`, { accessToken })).body;
      pulledIds.push(...page.facts.map((fact) => fact.id));
    } while (page.hasMore);
  }

  let isWriting = true;
  const writers = Array.from({ length: WRITER_COUNT }, (_, index) => runWriter(index));
  const writing = Promise.all(writers).finally(() => (isWriting = false));
  while (isWriting) await pullToEnd();
  await writing;
  await pullToEnd();

  expect([pulledIds.length, new Set(pulledIds).size]).toEqual([WRITE_COUNT, WRITE_COUNT]);
});
