import {generateKeyPairSync, sign, verify} from 'node:crypto';

const encodeJson = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** Returns PEM keys of `type`, "ec" or "rsa". */
export const generateKeys = type =>
  generateKeyPairSync(type, {
    namedCurve: 'P-256',
    modulusLength: 2048,
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });

export function signJwt(header, payload, key) {
  const content = `${encodeJson(header)}.${encodeJson(payload)}`;
  const signature = sign('sha256', content, {key, dsaEncoding: 'ieee-p1363'});
  return `${content}.${signature.toString('base64url')}`;
}

export function isJwtSignedBy(jwt, key) {
  const [header, payload, signature] = jwt.split('.');
  return verify(
    'sha256',
    `${header}.${payload}`,
    {key, dsaEncoding: 'ieee-p1363'},
    Buffer.from(signature, 'base64url'),
  );
}
