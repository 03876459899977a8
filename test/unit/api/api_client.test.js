import {once} from 'node:events';
import http from 'node:http';
import {ApiClient, NetworkError} from '../../../src/api/ApiClient';

const handleRequest = jest.fn();
const server = http.createServer(handleRequest);

const createClient = options =>
  new ApiClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    ...options,
  });

const respondWith = (status, body, headers) =>
  handleRequest.mockImplementation((request, response) =>
    response.writeHead(status, headers).end(body),
  );

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => handleRequest.mockReset());
afterAll(() => server.close().closeAllConnections());

test('sends the bearer token, and round-trips JSON and bytes', async () => {
  handleRequest.mockImplementation((request, response) =>
    request.pipe(response),
  );
  const client = createClient({token: 'secret'});
  const json = {text: 'é 😀'};
  const bytes = Uint8Array.of(255, 216, 0);
  expect(await client.sendRequest('POST', '/echo', {json})).toEqual(json);
  expect(
    await client.sendRequest('PUT', '/echo', {bytes, responseType: 'bytes'}),
  ).toEqual(bytes);
  expect(handleRequest.mock.calls.map(([{headers}]) => headers)).toMatchObject([
    {authorization: 'Bearer secret', 'content-type': 'application/json'},
    {authorization: 'Bearer secret', 'content-type': 'image/jpeg'},
  ]);
});

test.each([
  [
    429,
    '{"error":"rate_limited"}',
    {'Retry-After': 90},
    {code: 'rate_limited', retryAfterMs: 90_000},
  ],
  [502, '<html>Bad gateway</html>', {}, {code: null, retryAfterMs: null}],
])(
  'reports status %i as an ApiError',
  async (status, body, headers, expectedFields) => {
    respondWith(status, body, headers);
    await expect(createClient().sendRequest('GET', '/')).rejects.toMatchObject({
      name: 'ApiError',
      status,
      ...expectedFields,
    });
  },
);

test.each([
  ['unauthorized', 1],
  ['invalid_code', 0],
])(
  'on status 401 with code %s, calls onUnauthorized %i times',
  async (error, expectedCount) => {
    respondWith(401, JSON.stringify({error}));
    const onUnauthorized = jest.fn();
    await expect(
      createClient({onUnauthorized}).sendRequest('GET', '/'),
    ).rejects.toThrow('401');
    expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
  },
);

test('applies timeoutMs to a body that stalls', async () => {
  handleRequest.mockImplementation((request, response) => response.write('{'));
  await expect(
    createClient().sendRequest('GET', '/', {timeoutMs: 100}),
  ).rejects.toThrow(NetworkError);
});

test('stops when signal aborts', async () => {
  const controller = new AbortController();
  handleRequest.mockImplementation(() => controller.abort());
  await expect(
    createClient().sendRequest('GET', '/', {
      signal: controller.signal,
      timeoutMs: 600_000,
    }),
  ).rejects.toThrow(NetworkError);
});

test('discards a response that arrives after the session has ended', async () => {
  respondWith(200, '{}');
  const client = createClient({
    isSessionActive: () => handleRequest.mock.calls.length === 0,
  });
  await expect(client.sendRequest('GET', '/')).rejects.toThrow(
    'session_inactive',
  );
});
