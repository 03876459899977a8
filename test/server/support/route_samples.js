import {PRODUCT_IDS} from '../../../common/products.js';

/** Returns, for every route, the `access` that it needs and a well-formed request. */
export async function buildRouteSamples({
  user,
  note,
  entry,
  image,
  jpeg,
  link,
  linkRequest,
}) {
  const {email, proExpiresAt: expiresAt} = user;
  const code = '000000';
  const receipt = JSON.stringify({
    purchaseId: email,
    productId: PRODUCT_IDS[0],
    expiresAt,
  });
  const {image: imageWithoutBytes} = await user.pushNote();
  return {
    'GET /health': {},
    'GET /terms': {},
    'GET /privacy': {},
    'POST /auth/code': {json: {email}},
    'POST /auth/verify': {json: {email, code}},
    'POST /auth/logout': {access: 'account', json: {all: true}},
    'GET /account': {access: 'account'},
    'DELETE /account': {access: 'account', json: {code}},
    'POST /purchases': {access: 'account', json: {store: 'fake', receipt}},
    'POST /purchases/notifications/apple': {json: {signedPayload: 'a.b.c'}},
    'POST /purchases/notifications/google': {json: {message: {data: 'e30='}}},
    'POST /sync/push': {
      access: 'pro',
      json: {
        records: {entries: [entry], images: [image]},
        parents: {notes: [note]},
      },
    },
    'GET /sync/pull': {access: 'pro', query: {since: 0, limit: 1, count: true}},
    'GET /sync/stream': {access: 'pro'},
    'PUT /images/:id': {
      access: 'pro',
      params: {id: imageWithoutBytes.id},
      body: jpeg,
      headers: {'content-type': 'image/jpeg'},
    },
    'GET /images/:id': {access: 'pro', params: {id: image.id}},
    'POST /links': {access: 'pro', json: linkRequest},
    'GET /links': {access: 'account'},
    'DELETE /links/:id': {access: 'account', params: {id: link.id}},
    'GET /s/:id': {params: {id: link.id}},
    'GET /s/:id/images/:imageId': {params: {id: link.id, imageId: image.id}},
    'GET /s': {},
    'GET /s/*': {},
  };
}

export function sendSample(app, route, {params, query, ...options}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (match, name) => params[name]);
  return app.sendRequest(
    method,
    `${path}?${new URLSearchParams(query)}`,
    options,
  );
}
