// Replaces `fetch` with scripted responses of the account routes, for one test at a time.
import {DAY_MS} from '../../common/time';
import {createId} from '../../src/utils/ids';

export const API_URL = 'http://127.0.0.1';
export const VALID_CODE = '246810';

export const buildErrorResponse = (status, error, headers) =>
  new Response(JSON.stringify({error}), {status, headers});

export function rejectConnection() {
  throw new TypeError('Network request failed');
}

const originalFetch = globalThis.fetch;
afterEach(() => {
  globalThis.fetch = originalFetch;
});

/**
 * Returns `routes`, a mock `({json, token}) => body | Response` by `METHOD /path`, and the mutable
 * `entitlement` that their default implementations report.
 */
export function mockAccountRoutes() {
  const entitlement = {proActive: false, proExpiresAt: null};
  const emailsByToken = new Map();
  const describeAccount = ({token}) => {
    const email = emailsByToken.get(token);
    return {userId: `id:${email}`, email, ...entitlement};
  };
  const routes = {
    'POST /auth/code': jest.fn(),
    'POST /auth/logout': jest.fn(),
    'POST /auth/verify': jest.fn(({json}) => {
      if (json.code !== VALID_CODE) {
        return buildErrorResponse(401, 'invalid_code');
      }
      const token = createId();
      emailsByToken.set(token, json.email);
      return {token, ...describeAccount({token})};
    }),
    'GET /account': jest.fn(describeAccount),
    'DELETE /account': jest.fn(({json}) =>
      json.code === VALID_CODE
        ? undefined
        : buildErrorResponse(401, 'invalid_code'),
    ),
    'POST /purchases': jest.fn(request => {
      Object.assign(entitlement, {
        proActive: true,
        proExpiresAt: Date.now() + 30 * DAY_MS,
      });
      return describeAccount(request);
    }),
  };
  globalThis.fetch = jest.fn(async (url, {method, headers, body}) => {
    const route =
      routes[`${method} ${new URL(url).pathname}`] ?? rejectConnection;
    const result = await route({
      json: typeof body === 'string' ? JSON.parse(body) : undefined,
      token: headers.Authorization?.replace('Bearer ', ''),
    });
    return result instanceof Response
      ? result
      : new Response(JSON.stringify(result), {status: result ? 200 : 204});
  });
  return {routes, entitlement};
}
