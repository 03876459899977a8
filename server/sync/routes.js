import {pullQuerySchema, pushRequestSchema} from '../../common/sync_schemas.js';
import {readPullPage} from './pull.js';
import {purgeTombstones} from './purge.js';
import {storePush} from './push.js';
import {createStreamHandler} from './stream.js';

// Holds a full batch and 100 parent entries of maximum length, at 6 bytes per escaped character.
const MAX_PUSH_BYTES = 10_000_000;

export async function syncRoutes(server) {
  server.addHook('onRequest', server.requirePro);
  server.maintenance.addTask('purge_tombstones', ({signal}) =>
    purgeTombstones(server, {signal}),
  );

  server.post(
    '/sync/push',
    {bodyLimit: MAX_PUSH_BYTES, schema: {body: pushRequestSchema}},
    request => storePush(server, request.account.userId, request.body),
  );
  server.get('/sync/pull', {schema: {querystring: pullQuerySchema}}, request =>
    readPullPage(server, request.account.userId, request.query),
  );
  server.get(
    '/sync/stream',
    {exposeHeadRoute: false},
    createStreamHandler(server),
  );
}
