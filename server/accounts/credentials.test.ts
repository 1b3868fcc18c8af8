import { randomUUID } from 'node:crypto';
import { startTestServer, TEST_PASSWORD } from '../../test/support/server';

const NEW_PASSWORD = 'amber orchard compass';

let server;
let email;

beforeAll(async () => {
  server = await startTestServer({ time: '2026-05-10T08:00Z' });
});
afterAll(() => server.close());
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function postCredentials(path, fields = {}) {
  return server.request(`POST /auth/${path}`, {
    body: { email, password: TEST_PASSWORD, ...fields },
  });
}

async function requestCode(path, fields) {
  await postCredentials(path, fields);
  return server.findMailedCode(email);
}

async function getRefreshStatus({ refreshToken }) {
  return (await server.request('POST /auth/refresh', { body: { refreshToken } })).status;
}

describe('sign-up', () => {
  test('the mailed code creates the account', async () => {
    const code = await requestCode('sign-up');
    const verified = await postCredentials('verify-email', { code });
    const signedIn = await postCredentials('sign-in');
    expect(signedIn.body).toMatchObject({ subject: verified.body.subject, email });
  });

  test('an unverified address cannot sign in', async () => {
    await postCredentials('sign-up');
    expect((await postCredentials('sign-in')).body.code).toBe('invalid_credentials');
  });

  test('the password is chosen by whoever redeems the code, not by whoever requested it', async () => {
    const code = await requestCode('sign-up', { password: NEW_PASSWORD });
    await postCredentials('verify-email', { code });
    expect((await postCredentials('sign-in', { password: NEW_PASSWORD })).status).toBe(403);
  });

  test('a registered address gets a mail without a code', async () => {
    await server.createAccount(email);
    expect(await requestCode('sign-up')).toBeUndefined();
    expect(server.mails.at(-1).text).toContain('already has one');
  });

  test.each(['Password123', '1234567890', 'zzzzzzzzzzzz'])(
    'refuses the password %s',
    async (password) => {
      const { body } = await postCredentials('sign-up', { password });
      expect(body).toMatchObject({ code: 'common_password', field: 'password' });
    },
  );

  test.each([
    ['email', 'no-at-sign'],
    ['email', 'a@example.com\r\nBcc: b@example.com'],
    ['password', 'too short'],
  ])('names the field %s when it is %j', async (field, value) => {
    const response = await postCredentials('sign-up', { [field]: value });
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request', field } });
  });
});

describe('a mailed code', () => {
  async function guessWrongCodes(code, count) {
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(
      Array.from({ length: count }, () => postCredentials('verify-email', { code: wrongCode })),
    );
  }

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts gets status %i', async (wrongCount, expectedStatus) => {
    const code = await requestCode('sign-up');
    await guessWrongCodes(code, wrongCount);
    expect((await postCredentials('verify-email', { code })).status).toBe(expectedStatus);
  });

  test.each([
    [599, 200],
    [600, 400],
  ])('after %i seconds gets status %i', async (seconds, expectedStatus) => {
    const code = await requestCode('sign-up');
    server.setTime(server.clock.now() + seconds * 1000);
    expect((await postCredentials('verify-email', { code })).status).toBe(expectedStatus);
  });

  test('is accepted with spaces', async () => {
    const code = await requestCode('sign-up');
    const spacedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    expect((await postCredentials('verify-email', { code: spacedCode })).status).toBe(200);
  });

  test('is redeemed once by concurrent requests', async () => {
    await server.createAccount(email);
    const code = await requestCode('request-password-reset');
    const responses = await Promise.all(
      [1, 2].map(() => postCredentials('reset-password', { code })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('is not used up by a refused password', async () => {
    const code = await requestCode('sign-up');
    await postCredentials('verify-email', { code, password: 'Password123' });
    expect((await postCredentials('verify-email', { code })).status).toBe(200);
  });
});

describe('sign-in', () => {
  test('ignores the case and surrounding spaces of the address', async () => {
    await server.createAccount(email);
    const response = await postCredentials('sign-in', { email: ` ${email.toUpperCase()} ` });
    expect(response.status).toBe(200);
  });

  test('accepts either Unicode form of an accented password', async () => {
    const password = 'crème brûlée à midi';
    await postCredentials('verify-email', { code: await requestCode('sign-up'), password });
    const response = await postCredentials('sign-in', { password: password.normalize('NFD') });
    expect(response.status).toBe(200);
  });

  test('checks against an Argon2id hash of 19 MiB and 2 passes', async () => {
    await server.createAccount(email);
    const [account] = await server.database.query('SELECT * FROM accounts WHERE email = $1', [
      email,
    ]);
    expect(account.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('password reset', () => {
  async function resetPassword() {
    const code = await requestCode('request-password-reset');
    await postCredentials('reset-password', { code, password: NEW_PASSWORD });
  }

  test('replaces the password', async () => {
    await server.createAccount(email);
    await resetPassword();
    expect((await postCredentials('sign-in')).status).toBe(403);
    expect((await postCredentials('sign-in', { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('revokes earlier sessions', async () => {
    const session = await server.createAccount(email);
    await resetPassword();
    expect(await getRefreshStatus(session)).toBe(401);
  });
});

describe('password change', () => {
  function changePassword({ accessToken }, currentPassword) {
    return server.request('POST /auth/change-password', {
      accessToken,
      body: { currentPassword, newPassword: NEW_PASSWORD },
    });
  }

  test('replaces the password', async () => {
    await changePassword(await server.createAccount(email), TEST_PASSWORD);
    expect((await postCredentials('sign-in', { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('requires the current password', async () => {
    const { body } = await changePassword(await server.createAccount(email), 'not the password');
    expect(body.code).toBe('invalid_credentials');
  });

  test('revokes only the other sessions', async () => {
    const session = await server.createAccount(email);
    const { body: otherSession } = await postCredentials('sign-in');
    await changePassword(session, TEST_PASSWORD);
    expect(await getRefreshStatus(session)).toBe(200);
    expect(await getRefreshStatus(otherSession)).toBe(401);
  });
});
