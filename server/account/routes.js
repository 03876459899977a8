import {deleteAccountRequestSchema} from '../../common/account_schemas.js';
import {deleteUser, getAccessTopic} from './users.js';

export async function accountRoutes(server) {
  const {codes, entitlements, notifications} = server;

  server.get('/account', {onRequest: server.requireAccount}, request =>
    entitlements.describeAccount(request.account),
  );

  server.delete(
    '/account',
    {
      onRequest: server.requireAccount,
      schema: {body: deleteAccountRequestSchema},
    },
    async (request, reply) => {
      await codes.requireCode(request);
      const {userId} = request.account;
      await server.runTransaction(async client => {
        await deleteUser(client, userId);
        await notifications.publish(client, getAccessTopic(userId));
      });
      return reply.code(204).send();
    },
  );
}
