import { MAX_UPLOAD_BATCH_SIZE } from '../../core/api/limits';
import { TEST_PASSWORD } from './server';

/** A signed-in installation that calls the API directly, refreshing its tokens when they expire. */
function createInstallation(server, initialSession) {
  let session = initialSession;

  async function request(route, body) {
    const response = await server.request(route, { accessToken: session.accessToken, body });
    if (response.body?.code !== 'invalid_access_token') return response;
    session = (await server.request('POST /auth/refresh', { body: session })).body;
    return server.request(route, { accessToken: session.accessToken, body });
  }

  let lastStamp = 0;
  return {
    subject: session.subject,
    email: session.email,
    request,
    getSession: () => session,

    /** Each call's edits supersede those of earlier calls. Throws if one is rejected. */
    async uploadEdits(edits) {
      const stamp = ++lastStamp;
      const facts = edits.map((edit) => ({ stamp, ...edit }));
      while (facts.length > 0) {
        const { body } = await request('POST /sync', {
          facts: facts.splice(0, MAX_UPLOAD_BATCH_SIZE),
        });
        if (body.rejected?.length !== 0) throw new Error(`POST /sync: ${JSON.stringify(body)}`);
      }
    },

    async pullAllFacts() {
      const facts = [];
      let page = { cursor: '', hasMore: true };
      while (page.hasMore) {
        page = (await request(`GET /sync?since=${page.cursor}`)).body;
        facts.push(...page.facts);
      }
      return facts;
    },

    registerPushToken: (token, service = 'apns') => request('PUT /push-token', { service, token }),
  };
}

export async function signUpInstallation(server, email) {
  return createInstallation(server, await server.createAccount(email));
}

export async function signInInstallation(server, email) {
  const { body } = await server.request('POST /auth/sign-in', {
    body: { email, password: TEST_PASSWORD },
  });
  return createInstallation(server, body);
}
