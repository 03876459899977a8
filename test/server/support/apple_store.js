import {X509Certificate} from 'node:crypto';
import {
  APIError,
  AppStoreServerAPIClient,
  Status,
} from '@apple/app-store-server-library';
import fastify from 'fastify';
import jsrsasign from 'jsrsasign';
import {PRODUCT_IDS} from '../../../common/products.js';
import {DAY_MS} from '../../../common/time.js';
import {AppleVerifier} from '../../../server/purchases/AppleVerifier.js';
import {generateKeys, isJwtSignedBy, signJwt} from './signing.js';

const APP = {bundleId: 'app.minuted', appAppleId: 1234};
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function createCertificate(name, issuer, markerOid) {
  const {publicKey, privateKey} = generateKeys('ec');
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: {int: 1},
    subject: {str: `/CN=${name}`},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    notbefore: '200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: publicKey,
    ext: [
      {extname: 'basicConstraints', cA: markerOid !== LEAF_OID},
      ...(markerOid ? [{extname: markerOid, extn: '0500'}] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return {name, privateKey, der: new X509Certificate(pem).raw};
}

/** Generates a certificate chain with the extensions of Apple's. */
export function createAppleSigner() {
  const root = createCertificate('Root');
  const intermediate = createCertificate(
    'Intermediate',
    root,
    INTERMEDIATE_OID,
  );
  const leaf = createCertificate('Leaf', intermediate, LEAF_OID);
  const x5c = [leaf, intermediate, root].map(({der}) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: payload =>
      signJwt(
        {alg: 'ES256', x5c},
        {signedDate: Date.now(), ...payload},
        leaf.privateKey,
      ),
  };
}

/** Starts a loopback mock of the App Store Server API, and a verifier that queries it. */
export async function startAppleStore() {
  const {rootCertificate, signPayload} = createAppleSigner();
  const apiKeys = generateKeys('ec');
  const subscriptions = [];

  const server = fastify({forceCloseConnections: true});
  server.get(
    '/:environment/inApps/v1/subscriptions/:id',
    async ({params, headers}, reply) => {
      if (
        !isJwtSignedBy(headers.authorization.split(' ')[1], apiKeys.publicKey)
      ) {
        return reply.code(401).send();
      }
      const matches = subscriptions.filter(
        ({environment}) => environment === params.environment,
      );
      const subscription = matches.find(
        match => match.originalTransactionId === params.id,
      );
      const errorCode = subscription
        ? subscription.errorCode
        : APIError.TRANSACTION_ID_NOT_FOUND;
      if (errorCode) {
        return reply.code(Math.floor(errorCode / 10_000)).send({errorCode});
      }
      // Apple returns every subscription of the customer, not only the requested one.
      const lastTransactions = matches.slice(-2).map(match => ({
        status: match.status,
        originalTransactionId: match.originalTransactionId,
        signedTransactionInfo: signPayload(match),
        signedRenewalInfo: signPayload(match),
      }));
      return {data: [{lastTransactions}]};
    },
  );
  const url = await server.listen({host: '127.0.0.1', port: 0});

  class LoopbackApiClient extends AppStoreServerAPIClient {
    constructor(...args) {
      super(...args);
      this.urlBase = `${url}/${args.at(-1)}`;
    }
  }

  return {
    signPayload,
    verifier: new AppleVerifier(
      {
        bundleId: APP.bundleId,
        appId: APP.appAppleId,
        issuerId: 'issuer',
        keyId: 'key',
        privateKey: apiKeys.privateKey,
        rootCertificates: [rootCertificate],
      },
      LoopbackApiClient,
    ),
    /** Returns the mutable transaction and renewal fields. `errorCode` makes its query fail. */
    addSubscription(fields) {
      const subscription = {
        ...APP,
        environment: 'Production',
        originalTransactionId: String(2_000_000 + subscriptions.length),
        productId: PRODUCT_IDS[0],
        expiresDate: Date.now() + 30 * DAY_MS,
        status: Status.ACTIVE,
        autoRenewStatus: 1,
        ...fields,
      };
      subscriptions.push(subscription);
      return subscription;
    },
    createNotification: (notificationType, subscription) => ({
      notificationType,
      data: {
        ...APP,
        environment: subscription?.environment ?? 'Production',
        signedTransactionInfo: subscription && signPayload(subscription),
      },
    }),
    close: () => server.close(),
  };
}
