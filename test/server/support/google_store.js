import {randomUUID} from 'node:crypto';
import fastify from 'fastify';
import {PRODUCT_IDS} from '../../../common/products.js';
import {DAY_MS} from '../../../common/time.js';
import {GoogleVerifier} from '../../../server/purchases/GoogleVerifier.js';
import {generateKeys, isJwtSignedBy, signJwt} from './signing.js';

const CONFIG = {
  packageName: 'app.minuted',
  pushAccountEmail: 'push@project.example',
  pushAudience: 'https://minuted.example/purchases/notifications/google',
};
const PURCHASES_PATH = `/androidpublisher/v3/applications/${CONFIG.packageName}/purchases`;
const ACCESS_TOKEN = 'access-token';

const formatResource = ({
  state,
  productId,
  expiresAt,
  isAcknowledged,
  resourceFields,
}) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  lineItems: [
    {
      productId,
      expiryTime: expiresAt && new Date(expiresAt).toISOString(),
      autoRenewingPlan: {autoRenewEnabled: state !== 'CANCELED'},
    },
  ],
  ...resourceFields,
});

/** Starts a loopback mock of Google's token, certificate and Play APIs, and a verifier for it. */
export async function startGoogleStore() {
  const serviceAccountKeys = generateKeys('rsa');
  const googleKeys = generateKeys('rsa');
  const subscriptions = new Map();

  const server = fastify({forceCloseConnections: true});
  const sendError = (reply, code, reason) =>
    reply.code(code).send({error: {code, message: reason, errors: [{reason}]}});
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    async (request, body) => new URLSearchParams(body),
  );
  server.post('/token', async ({body}, reply) =>
    isJwtSignedBy(body.get('assertion'), serviceAccountKeys.publicKey)
      ? {access_token: ACCESS_TOKEN, expires_in: 3600}
      : reply.code(400).send({error: 'invalid_grant'}),
  );
  server.get('/oauth2/v1/certs', async () => ({key: googleKeys.publicKey}));
  server.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({params, headers}, reply) => {
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
        return sendError(reply, 401, 'authError');
      }
      const subscription = subscriptions.get(params.token);
      const error = subscription ? subscription.error : [400, 'invalid'];
      return error ? sendError(reply, ...error) : formatResource(subscription);
    },
  );
  server.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`,
    async ({params}, reply) => {
      const subscription = subscriptions.get(
        params.action.replace(/:acknowledge$/, ''),
      );
      if (
        subscription.failsAcknowledgement ||
        params.productId !== subscription.productId
      ) {
        return sendError(reply, 409, 'concurrentUpdate');
      }
      subscription.isAcknowledged = true;
      return reply.code(204).send();
    },
  );
  const url = await server.listen({host: '127.0.0.1', port: 0});

  const createVerifier = privateKey =>
    new GoogleVerifier(
      {
        ...CONFIG,
        serviceAccount: {
          client_email: 'server@project.example',
          private_key: privateKey,
        },
      },
      {
        fetchImplementation: (googleUrl, options) =>
          fetch(url + new URL(googleUrl).pathname, options),
      },
    );

  return {
    verifier: createVerifier(serviceAccountKeys.privateKey),
    verifierWithWrongKey: createVerifier(googleKeys.privateKey),
    /** Returns a mutable subscription. `error`, as `[status, reason]`, makes its query fail. */
    addSubscription(fields) {
      const subscription = {
        token: `token.${randomUUID()}`,
        state: 'ACTIVE',
        productId: PRODUCT_IDS[0],
        expiresAt: Date.now() + 30 * DAY_MS,
        isAcknowledged: false,
        ...fields,
      };
      subscriptions.set(subscription.token, subscription);
      return subscription;
    },
    /** Returns the options of `sendRequest` for a Pub/Sub push of `notification`. */
    createPushRequest(notification, {isForged, ...claims} = {}) {
      const nowSeconds = Math.floor(Date.now() / 1000);
      const data = btoa(
        JSON.stringify({packageName: CONFIG.packageName, ...notification}),
      );
      const token = signJwt(
        {alg: 'RS256', kid: 'key'},
        {
          iss: 'https://accounts.google.com',
          aud: CONFIG.pushAudience,
          email: CONFIG.pushAccountEmail,
          email_verified: true,
          iat: nowSeconds,
          exp: nowSeconds + 3600,
          ...claims,
        },
        (isForged ? serviceAccountKeys : googleKeys).privateKey,
      );
      return {token, json: {message: {data}}};
    },
    close: () => server.close(),
  };
}
