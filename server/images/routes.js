import * as z from 'zod';
import {MAX_IMAGE_BYTES} from '../../common/limits.js';
import {idSchema} from '../../common/sync_schemas.js';
import {isUploadRequired, readImageFile, storeImageFile} from './files.js';
import {sanitizeJpeg} from './jpeg.js';

const schema = {params: z.object({id: idSchema})};

export async function imageRoutes(server) {
  server.addHook('onRequest', server.requirePro);
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    'image/jpeg',
    {parseAs: 'buffer'},
    async (request, body) => body,
  );

  server.put(
    '/images/:id',
    {schema, bodyLimit: MAX_IMAGE_BYTES},
    async ({account: {userId}, params: {id}, body}, reply) => {
      if (await isUploadRequired(server.pool, userId, id)) {
        await storeImageFile(server, userId, id, await sanitizeJpeg(body));
      }
      return reply.code(204).send();
    },
  );

  server.get('/images/:id', {schema}, async ({account, params}, reply) => {
    const data = await readImageFile(server.pool, account.userId, params.id);
    return reply.type('image/jpeg').send(data);
  });
}
