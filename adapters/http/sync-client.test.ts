import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { buildFlowEdit, buildNightEdit } from '../../test/support/fact-builders';
import { createHttpSyncClient } from './sync-client';

const BASE_URL = 'http://api.test';
const FLOW = { ...buildFlowEdit('2026-05-01'), stamp: 5 };
const NIGHT = { ...buildNightEdit('2026-05-01'), stamp: 0 };

const api = setupServer();
const client = createHttpSyncClient({ baseUrl: BASE_URL, fetch: (url, init) => fetch(url, init) });

beforeAll(() => api.listen({ onUnhandledRequest: 'error' }));
afterEach(() => api.resetHandlers());
afterAll(() => api.close());

/** Returns the array in which the bodies posted to `path` are recorded. */
function acceptUploads(path, rejected = []) {
  const bodies = [];
  api.use(
    http.post(BASE_URL + path, async ({ request }) => {
      bodies.push(await request.json());
      return HttpResponse.json({ rejected, serverTime: 0 });
    }),
  );
  return bodies;
}

test('bracelet readings go to POST /nights and other facts to POST /sync', async () => {
  const [nightBodies, factBodies] = [acceptUploads('/nights'), acceptUploads('/sync')];
  await client.uploadFacts('token', [NIGHT, FLOW]);
  expect(nightBodies).toEqual([{ nights: [NIGHT.value] }]);
  expect(factBodies).toEqual([{ facts: [FLOW] }]);
});

test.each([
  ['an imported night', { ...NIGHT, importId: 'a' }],
  ['a deleted night', { ...NIGHT, value: null, stamp: 1 }],
  ['a night read again after its deletion', { ...NIGHT, stamp: 2 }],
])('%s goes to POST /sync', async (_, fact) => {
  const factBodies = acceptUploads('/sync');
  await client.uploadFacts('token', [fact]);
  expect(factBodies).toEqual([{ facts: [fact] }]);
});

test("a rejection's index refers to the caller's batch", async () => {
  const rejection = { index: 0, code: 'invalid_record', field: 'validHours', message: 'too big' };
  acceptUploads('/sync');
  acceptUploads('/nights', [rejection]);
  expect(await client.uploadFacts('token', [FLOW, NIGHT])).toEqual([{ ...rejection, index: 1 }]);
});

test('an upload fails when only one of its two requests succeeds', async () => {
  acceptUploads('/sync');
  api.use(http.post(`${BASE_URL}/nights`, () => new HttpResponse(null, { status: 502 })));
  await expect(client.uploadFacts('token', [FLOW, NIGHT])).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test.each([
  ['kind', { ...FLOW, kind: 'mood' }],
  ['field', { ...FLOW, value: { ...FLOW.value, volumeMl: 20 } }],
])('a pull returns a fact with an unknown %s unchanged', async (_, fact) => {
  const page = { facts: [fact], cursor: 'a.2', hasMore: false, isReset: false, serverTime: 0 };
  api.use(http.get(`${BASE_URL}/sync`, () => HttpResponse.json(page)));
  expect((await client.pullFacts('token', null)).facts).toEqual([fact]);
});
