import {
  codeRequestSchema,
  logoutRequestSchema,
  verifyRequestSchema,
} from '../../common/account_schemas.js';
import {findOrCreateUser, getAccessTopic} from '../account/users.js';
import {createSession, deleteSessions} from './sessions.js';

export async function authRoutes(server) {
  const {pool, codes, entitlements, notifications} = server;

  server.post(
    '/auth/code',
    {schema: {body: codeRequestSchema}},
    async (request, reply) => {
      await codes.sendCode(request);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {schema: {body: verifyRequestSchema}},
    async request => {
      await codes.requireCode(request);
      const user = await findOrCreateUser(pool, request.body.email);
      return {
        token: await createSession(pool, user.userId),
        ...(await entitlements.describeAccount(user)),
      };
    },
  );

  server.post(
    '/auth/logout',
    {onRequest: server.requireAccount, schema: {body: logoutRequestSchema}},
    async ({account: {userId}, body, tokenHash}, reply) => {
      await server.runTransaction(async client => {
        await deleteSessions(client, userId, body?.all ? null : tokenHash);
        await notifications.publish(client, getAccessTopic(userId));
      });
      return reply.code(204).send();
    },
  );
}
