import {MINUTE_MS} from '../../common/time.js';
import {getChangeTopic} from './cursors.js';

const HEARTBEAT_INTERVAL_MS = 20_000;
// Bounds the response text that a client buffers, and how long a stream outlives an expiry.
const MAX_STREAM_DURATION_MS = 15 * MINUTE_MS;
/** In one process. A further stream replaces the user's oldest. */
export const MAX_STREAMS_PER_USER = 20;

export const formatEvent = (type, data = {}) =>
  `event: ${type}\ndata: ${JSON.stringify(data)}\n\n`;

/**
 * Creates the handler of the event stream. A `change` event has the latest `cursor`, or null
 * when changes may have been missed. `end` precedes a deliberate close.
 */
export function createStreamHandler(server) {
  const responsesByUser = new Map();

  function registerResponse(userId, response) {
    const responses = responsesByUser.get(userId) ?? new Set();
    responsesByUser.set(userId, responses.add(response));
    if (responses.size > MAX_STREAMS_PER_USER) {
      const [oldestResponse] = responses;
      responses.delete(oldestResponse);
      oldestResponse.destroy();
    }
    return () => {
      if (responses.delete(response) && responses.size === 0) {
        responsesByUser.delete(userId);
      }
    };
  }

  return function handleStream(request, reply) {
    const {userId} = request.account;
    const response = reply.hijack().raw;
    // The client can disconnect while the guard queries the database.
    if (response.destroyed) {
      return;
    }
    response.writeHead(200, {
      ...reply.getHeaders(),
      'content-type': 'text/event-stream',
      'x-accel-buffering': 'no',
    });

    const sendEvent = (type, data) => {
      // A client that stops reading must not make the process buffer its events.
      if (!response.write(formatEvent(type, data))) {
        response.destroy();
      }
    };
    const sendChange = (cursor = null) => sendEvent('change', {cursor});
    const heartbeatTimer = setInterval(
      () => sendEvent('heartbeat'),
      HEARTBEAT_INTERVAL_MS,
    );
    const endTimer = setTimeout(endStream, MAX_STREAM_DURATION_MS);
    const cleanups = [
      () => clearInterval(heartbeatTimer),
      () => clearTimeout(endTimer),
      registerResponse(userId, response),
      server.notifications.subscribe(getChangeTopic(userId), sendChange),
      server.watchAccess(request, endStream),
    ];

    function releaseResources() {
      cleanups.splice(0).forEach(cleanup => cleanup());
    }

    function endStream() {
      releaseResources();
      response.end(formatEvent('end'));
    }

    response.once('close', releaseResources);
    sendChange();
  };
}
