import * as z from 'zod';
import {createPurchaseRequestSchema} from '../../common/account_schemas.js';
import {MINUTE_MS} from '../../common/time.js';

const MAX_NOTIFICATION_BYTES = 100_000;

const NOTIFICATION_SCHEMAS = {
  apple: z.object({signedPayload: z.string()}),
  google: z.object({message: z.object({data: z.base64()})}),
};

export async function purchaseRoutes(server, {storeNames}) {
  const {entitlements} = server;

  server.post(
    '/purchases',
    {
      onRequest: server.requireAccount,
      schema: {body: createPurchaseRequestSchema(storeNames)},
      config: {rateLimit: {max: 30, timeWindow: 10 * MINUTE_MS}},
    },
    async ({account, body}) => {
      await entitlements.claimPurchase(account.userId, body);
      return entitlements.describeAccount(account);
    },
  );

  for (const [store, body] of Object.entries(NOTIFICATION_SCHEMAS)) {
    server.post(
      `/purchases/notifications/${store}`,
      {schema: {body}, bodyLimit: MAX_NOTIFICATION_BYTES},
      async (request, reply) => {
        await entitlements.handleNotification(store, request);
        return reply.code(204).send();
      },
    );
  }

  server.maintenance.addTask('refresh_subscriptions', options =>
    entitlements.refreshDueSubscriptions(options),
  );
}
