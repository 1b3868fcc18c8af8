import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { startTestServer } from '../../test/support/server';

const EMAIL = 'ada@example.com';
const REQUEST_COUNT = 11;

describe.each([
  [451, { code: 'internal_error' }],
  [550, { code: 'invalid_request', field: 'email' }],
])('when the SMTP server refuses the recipient with %i', (responseCode, expectedError) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(Object.assign(new Error(`${address} is refused`), { responseCode })),
  });
  const errors = [];
  let server;

  beforeAll(async () => {
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const environment = { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` };
    server = await startTestServer({ environment });
    while (errors.length < REQUEST_COUNT) {
      const options = { body: { email: EMAIL } };
      errors.push((await server.request('POST /auth/request-password-reset', options)).body);
    }
  });
  afterAll(async () => {
    smtpServer.close();
    await server.close();
  });

  test("each request fails without counting toward the address's daily limit", () => {
    expect(errors).toMatchObject(Array(REQUEST_COUNT).fill(expectedError));
  });

  test('no code is stored', async () => {
    expect(await server.database.query('SELECT FROM mailed_codes')).toEqual([]);
  });

  test("the log has the error's code and not the address", () => {
    expect(server.logLines.join()).toContain('EENVELOPE');
    expect(server.logLines.join()).not.toContain(EMAIL);
  });
});
