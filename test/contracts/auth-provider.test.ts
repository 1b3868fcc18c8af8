import { TEST_BACKENDS } from '../support/http-test-backend';
import { buildCredentials, createAccount } from '../support/test-backend';
import { MS_PER_HOUR } from '../support/test-clock';

const NEW_PASSWORD = 'amber meadow compass';

const expectFailure = (request, code) => expect(request).rejects.toMatchObject({ code });

describe.each(TEST_BACKENDS)('AuthProvider: %s', (_, startBackend) => {
  let backend, auth, credentials, session;

  beforeAll(async () => {
    backend = await startBackend();
    auth = backend.auth;
  });
  afterAll(() => backend.close());
  beforeEach(async () => {
    ({ credentials, session } = await createAccount(backend));
  });

  async function requestResetCode() {
    const { email } = credentials;
    await auth.requestPasswordReset(email);
    return { email, code: backend.findMailedCode(email), password: NEW_PASSWORD };
  }

  test("signIn ignores the address's case and surrounding spaces", async () => {
    const email = ` ${credentials.email.toUpperCase()} `;
    expect(await auth.signIn({ ...credentials, email })).toMatchObject({
      subject: session.subject,
      email: credentials.email,
    });
  });

  test('signIn fails alike for a wrong password and an unknown address', async () => {
    await expectFailure(auth.signIn({ ...credentials, password: 'wrong' }), 'invalid_credentials');
    await expectFailure(auth.signIn(buildCredentials()), 'invalid_credentials');
  });

  test('signIn fails until the address is verified', async () => {
    const unverified = buildCredentials();
    await auth.signUp(unverified);
    await expectFailure(auth.signIn(unverified), 'invalid_credentials');
  });

  test('signUp refuses a short password', async () => {
    await expectFailure(
      auth.signUp({ ...buildCredentials(), password: 'short' }),
      'invalid_request',
    );
  });

  test('signUp for a registered address resolves and changes nothing', async () => {
    await auth.signUp({ ...credentials, password: NEW_PASSWORD });
    expect(await auth.signIn(credentials)).toMatchObject({ subject: session.subject });
  });

  test('requestPasswordReset for an unknown address resolves and mails no code', async () => {
    const { email } = buildCredentials();
    await auth.requestPasswordReset(email);
    expect(backend.findMailedCode(email)).toBeUndefined();
  });

  test('a code works once', async () => {
    const redemption = await requestResetCode();
    await auth.resetPassword(redemption);
    await expectFailure(auth.resetPassword(redemption), 'invalid_code');
  });

  test('a code expires', async () => {
    const redemption = await requestResetCode();
    backend.advanceTime(MS_PER_HOUR);
    await expectFailure(auth.resetPassword(redemption), 'invalid_code');
  });

  test('a code is invalid after five wrong attempts', async () => {
    const redemption = await requestResetCode();
    const code = redemption.code === '000000' ? '111111' : '000000';
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await expectFailure(auth.resetPassword({ ...redemption, code }), 'invalid_code');
    }
    await expectFailure(auth.resetPassword(redemption), 'invalid_code');
  });

  test('resetPassword revokes existing sessions', async () => {
    await auth.resetPassword(await requestResetCode());
    await expectFailure(auth.refresh(session.refreshToken), 'session_revoked');
  });

  test('changePassword revokes only the other sessions', async () => {
    const otherSession = await auth.signIn(credentials);
    const change = { currentPassword: credentials.password, newPassword: NEW_PASSWORD };
    await auth.changePassword(session.accessToken, change);
    await expectFailure(auth.refresh(otherSession.refreshToken), 'session_revoked');
    expect(await auth.refresh(session.refreshToken)).toMatchObject({ subject: session.subject });
  });

  test('changePassword refuses a wrong current password', async () => {
    const change = { currentPassword: 'wrong', newPassword: NEW_PASSWORD };
    await expectFailure(auth.changePassword(session.accessToken, change), 'invalid_credentials');
  });

  test('refresh can be repeated after a lost response', async () => {
    await auth.refresh(session.refreshToken);
    const retried = await auth.refresh(session.refreshToken);
    expect(await auth.refresh(retried.refreshToken)).toMatchObject({ subject: session.subject });
  });

  test('a refresh token reused after its successor revokes the session', async () => {
    const second = await auth.refresh(session.refreshToken);
    const third = await auth.refresh(second.refreshToken);
    await expectFailure(auth.refresh(session.refreshToken), 'session_revoked');
    await expectFailure(auth.refresh(third.refreshToken), 'session_revoked');
  });

  test('signOut revokes the session', async () => {
    await auth.signOut(session.refreshToken);
    await expectFailure(auth.refresh(session.refreshToken), 'session_revoked');
  });

  test('after deleteAccount another session fails with account_deleted', async () => {
    const otherSession = await auth.signIn(credentials);
    await auth.deleteAccount(session.refreshToken);
    await expectFailure(auth.refresh(otherSession.refreshToken), 'account_deleted');
  });
});
