import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createVerifier } from 'fast-jwt';
import { createFcmSender } from './fcm-sender';

const MESSAGE = {
  to: 'device:token',
  id: '0f3a9c11',
  title: 'Time to sync',
  body: 'Open Morrow with your bracelet nearby.',
  data: { type: 'sync_reminder' },
};
const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

let fcmServer;
let url;
/** Each takes the request and returns the reply, or null to hang. */
let handleToken;
let handleSend;

beforeEach(async () => {
  handleToken = jest.fn(() => ({ status: 200, body: { access_token: 'oauth', expires_in: 3599 } }));
  handleSend = jest.fn(() => ({ status: 200, body: { name: 'projects/morrow/messages/1' } }));
  fcmServer = createServer(async (request, response) => {
    const handleRequest = request.url === '/token' ? handleToken : handleSend;
    const { url: path, headers } = request;
    const reply = handleRequest({ path, headers, body: await readText(request) });
    if (reply)
      response.writeHead(reply.status, reply.headers).end(reply.html ?? JSON.stringify(reply.body));
  });
  await once(fcmServer.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${fcmServer.address().port}`;
});
afterEach(() => {
  fcmServer.close().closeAllConnections();
});

function createSender(timeoutMs) {
  const serviceAccount = {
    project_id: 'morrow',
    client_email: 'sender@example.com',
    private_key: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  return createFcmSender({ url, serviceAccount, timeoutMs });
}

function buildErrorReply(status, errorCode, headers) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, headers, body: { error: { code: status, details } } };
}

test('posts a notification tagged with the reminder id', async () => {
  expect(await createSender().send(MESSAGE)).toEqual({ status: 'sent' });
  const [{ path, headers, body }] = handleSend.mock.lastCall;
  expect([path, headers.authorization]).toEqual([
    '/v1/projects/morrow/messages:send',
    'Bearer oauth',
  ]);
  expect(JSON.parse(body).message).toMatchObject({
    token: MESSAGE.to,
    notification: { title: MESSAGE.title, body: MESSAGE.body },
    data: MESSAGE.data,
    android: { notification: { tag: MESSAGE.id } },
  });
});

describe('the OAuth token', () => {
  test('is requested with a signed assertion', async () => {
    await createSender().send(MESSAGE);
    const form = new URLSearchParams(handleToken.mock.lastCall[0].body);
    const key = signingKeys.publicKey.export({ type: 'spki', format: 'pem' });
    const verifyAssertion = createVerifier({
      key,
      algorithms: ['RS256'],
      requiredClaims: ['iat', 'exp'],
    });
    expect(verifyAssertion(form.get('assertion'))).toMatchObject({
      iss: 'sender@example.com',
      aud: `${url}/token`,
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  test('is shared by concurrent and later sends', async () => {
    const sender = createSender();
    await Promise.all([sender.send(MESSAGE), sender.send(MESSAGE)]);
    await sender.send(MESSAGE);
    expect(handleToken).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['FCM refuses it', () => handleSend.mockReturnValueOnce({ status: 401, body: {} })],
    ['its request fails', () => handleToken.mockReturnValueOnce({ status: 503, body: {} })],
    [
      'it is about to expire',
      () =>
        handleToken.mockReturnValueOnce({
          status: 200,
          body: { access_token: 'oauth', expires_in: 60 },
        }),
    ],
  ])('is requested again after %s', async (_name, injectFault) => {
    injectFault();
    const sender = createSender();
    await Promise.allSettled([sender.send(MESSAGE)]);
    expect(await sender.send(MESSAGE)).toEqual({ status: 'sent' });
    expect(handleToken).toHaveBeenCalledTimes(2);
  });
});

test.each([
  ['404 UNREGISTERED', buildErrorReply(404, 'UNREGISTERED'), { status: 'dead_token' }],
  ['a bare 404', { status: 404, body: {} }, { status: 'failed', reason: '404' }],
  [
    '400 INVALID_ARGUMENT',
    buildErrorReply(400, 'INVALID_ARGUMENT'),
    { status: 'failed', reason: '400 INVALID_ARGUMENT' },
  ],
  [
    '429 with Retry-After in seconds',
    buildErrorReply(429, 'QUOTA_EXCEEDED', { 'Retry-After': '120' }),
    { status: 'failed', reason: '429 QUOTA_EXCEEDED', retryAfterMs: 120_000 },
  ],
  [
    '503 with Retry-After as a date',
    buildErrorReply(503, 'UNAVAILABLE', { 'Retry-After': 'Thu, 01 Jan 2099 00:00:00 GMT' }),
    { status: 'failed', reason: '503 UNAVAILABLE', retryAfterMs: expect.any(Number) },
  ],
  ['502 in HTML', { status: 502, html: '<!DOCTYPE html>' }, { status: 'failed', reason: '502' }],
])('reports the result of %s', async (_name, reply, expectedResult) => {
  handleSend.mockReturnValue(reply);
  expect(await createSender().send(MESSAGE)).toEqual(expectedResult);
});

test('rejects when the server hangs', async () => {
  handleSend.mockReturnValue(null);
  await expect(createSender(200).send(MESSAGE)).rejects.toMatchObject({ name: 'TimeoutError' });
});
