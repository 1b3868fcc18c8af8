import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json as readJson } from 'node:stream/consumers';
import { createVerifier } from 'fast-jwt';
import { generate as generateCertificate } from 'selfsigned';
import { createApnsSender } from './apns-sender';

const MESSAGE = {
  to: 'a1b2c3',
  id: '0f3a9c11',
  title: 'A quick check-in',
  body: 'Open Morrow when you have a moment.',
  data: { type: 'period_confirm', confirmationId: '0f3a9c11' },
};
const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let certificate;
let closeApnsServer;
let requests;

beforeAll(async () => {
  certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
});
afterEach(() => closeApnsServer());

/** Starts a loopback APNs server, and returns a sender for it. A null `reply` is never sent. */
async function createSenderWithReply(reply, senderOptions = {}) {
  requests = [];
  const sessions = [];
  const apnsServer = createSecureServer({ key: certificate.private, cert: certificate.cert });
  apnsServer.on('session', (session) => sessions.push(session));
  apnsServer.on('request', async (request, response) => {
    requests.push({ headers: request.headers, body: await readJson(request) });
    if (reply) response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  await once(apnsServer.listen(0, '127.0.0.1'), 'listening');
  closeApnsServer = () => {
    sessions.forEach((session) => session.destroy());
    apnsServer.close();
  };

  return createApnsSender({
    host: '127.0.0.1',
    port: apnsServer.address().port,
    rootCertificates: [certificate.cert],
    bundleId: 'com.example.morrow',
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ...senderOptions,
  });
}

test('posts an alert that collapses on the reminder id', async () => {
  const sender = await createSenderWithReply({ status: 200 });
  expect(await sender.send(MESSAGE)).toEqual({ status: 'sent' });
  expect(requests).toMatchObject([
    {
      headers: {
        ':method': 'POST',
        ':path': '/3/device/a1b2c3',
        'apns-topic': 'com.example.morrow',
        'apns-push-type': 'alert',
        'apns-collapse-id': MESSAGE.id,
      },
      body: { aps: { alert: { title: MESSAGE.title, body: MESSAGE.body } }, ...MESSAGE.data },
    },
  ]);
});

test('authorizes with an ES256 provider token', async () => {
  await (await createSenderWithReply({ status: 200 })).send(MESSAGE);
  const token = requests[0].headers.authorization.replace('bearer ', '');
  const key = signingKeys.publicKey.export({ type: 'spki', format: 'pem' });
  expect(createVerifier({ key, complete: true })(token)).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: expect.any(Number) },
  });
});

test('reports a dead token on status 410', async () => {
  const sender = await createSenderWithReply({ status: 410, body: { reason: 'Unregistered' } });
  expect(await sender.send(MESSAGE)).toEqual({ status: 'dead_token' });
});

test.each([
  [400, 'BadDeviceToken'],
  [403, 'ExpiredProviderToken'],
  [429, 'TooManyRequests'],
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
])('fails after one request on status %i %s', async (status, reason) => {
  const sender = await createSenderWithReply({ status, body: { reason } });
  expect(await sender.send(MESSAGE)).toEqual({
    status: 'failed',
    reason: expect.stringContaining(String(status)),
  });
  expect(requests).toHaveLength(1);
});

test('fails when the server hangs', async () => {
  const sender = await createSenderWithReply(null, { timeoutMs: 200 });
  expect(await sender.send(MESSAGE)).toEqual({ status: 'failed', reason: 'no response' });
});

test('sends nothing to a server with an untrusted certificate', async () => {
  const sender = await createSenderWithReply({ status: 200 }, { rootCertificates: undefined });
  expect((await sender.send(MESSAGE)).status).toBe('failed');
  expect(requests).toEqual([]);
});
