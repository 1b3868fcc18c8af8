import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { startTestServer } from '../../test/support/server';

const DOCUMENT_PATH = path.join(__dirname, '../../docs/openapi.json');

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('GET /health succeeds', async () => {
  expect(await server.request('GET /health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('responses forbid caching', async () => {
  const { headers } = await server.request('GET /sync', await server.createAccount());
  expect(headers['cache-control']).toBe('no-store');
});

test('docs/openapi.json is current (UPDATE_OPENAPI=1 rewrites it)', async () => {
  const { body: document } = await server.request('GET /openapi.json');
  if (process.env.UPDATE_OPENAPI) writeFileSync(DOCUMENT_PATH, JSON.stringify(document));
  expect(JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8'))).toEqual(document);
});
