import { changePasswordRequestSchema } from '../../core/api/auth';
import { defineResponses, NO_BODY } from '../http/responses';
import type { RoutePlugin } from '../http/route-plugin';
import { changePassword } from './credentials';

export const registerPasswordRoutes: RoutePlugin = async (app, { context }) => {
  app.post('/auth/change-password', {
    schema: {
      summary: 'Change the password and revoke all other sessions',
      body: changePasswordRequestSchema,
      response: defineResponses(204, NO_BODY),
    },
    async handler({ claims, body }, reply) {
      await changePassword(context, claims, body);
      return reply.status(204).send();
    },
  });
};
