import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { createHttpAuthProvider } from './auth-provider';

const BASE_URL = 'http://api.test';
const api = setupServer();
const auth = createHttpAuthProvider({ baseUrl: BASE_URL, fetch: (url, init) => fetch(url, init) });

beforeAll(() => api.listen({ onUnhandledRequest: 'error' }));
afterEach(() => {
  api.resetHandlers();
  jest.useRealTimers();
});
afterAll(() => api.close());

function respondToRefresh(resolver) {
  api.use(http.post(`${BASE_URL}/auth/refresh`, resolver));
}

const createErrorResponse = (status, code) => HttpResponse.json({ code, message: '' }, { status });

test.each([
  ['a network error', () => HttpResponse.error()],
  ["the API's 500", () => createErrorResponse(500, 'internal_error')],
  ["a gateway's 503", () => HttpResponse.html('<h1>Unavailable</h1>', { status: 503 })],
  ["a proxy's 401", () => HttpResponse.json({ error: 'login required' }, { status: 401 })],
  ["a proxy's 410", () => new HttpResponse(null, { status: 410 })],
  ["a captive portal's 200", () => HttpResponse.html('<h1>Hotel Wi-Fi</h1>')],
  ['a truncated body', () => HttpResponse.text('{"subject":"a","acc')],
  ['a body of another shape', () => HttpResponse.json({ subject: 'a' })],
])('%s fails with unreachable', async (_, resolver) => {
  respondToRefresh(resolver);
  await expect(auth.refresh('token')).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  [401, 'session_revoked'],
  [410, 'account_deleted'],
  [429, 'rate_limited'],
])("the API's %d fails with %s", async (status, code) => {
  respondToRefresh(() => createErrorResponse(status, code));
  await expect(auth.refresh('token')).rejects.toMatchObject({ code });
});

test("a captive portal's 200 does not acknowledge a deletion", async () => {
  api.use(http.post(`${BASE_URL}/auth/delete-account`, () => HttpResponse.html('<h1>Wi-Fi</h1>')));
  await expect(auth.deleteAccount('token')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a request with no response fails after 10 seconds', async () => {
  jest.useFakeTimers();
  respondToRefresh(() => delay('infinite'));
  const onFailure = jest.fn();
  const request = auth.refresh('token').catch(onFailure);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});
