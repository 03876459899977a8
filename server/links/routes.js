import {HOUR_MS} from '../../common/time.js';
import {sendHtml} from '../pages/page.js';
import {NOT_FOUND_PAGE, renderSharePage} from './pages.js';
import {
  deleteLink,
  insertLink,
  listLinks,
  readLink,
  readLinkImage,
} from './queries.js';
import {
  imageParamsSchema,
  linkParamsSchema,
  linkRequestSchema,
} from './schemas.js';

// The largest valid snapshot, with every character escaped as `\uXXXX`.
const BODY_LIMIT_BYTES = 7_000_000;
const CREATION_RATE_LIMIT = {max: 100, timeWindow: HOUR_MS};

const sendNotFoundPage = reply => sendHtml(reply.code(404), NOT_FOUND_PAGE);

async function viewerRoutes(server) {
  server.addHook('onRequest', async (request, reply) => {
    reply.header('x-robots-tag', 'noindex');
  });

  /** Resolves to the row that `params` name if they are valid and its owner has Pro. */
  async function readPublishedRow(readRow, schema, params) {
    const row =
      schema.safeParse(params).success && (await readRow(server.pool, params));
    return row &&
      (await server.entitlements.getEntitlement(row.userId)).proActive
      ? row
      : null;
  }

  server.get('/s/:id', async ({params}, reply) => {
    const link = await readPublishedRow(readLink, linkParamsSchema, params);
    return link
      ? sendHtml(reply, renderSharePage(params.id, link))
      : sendNotFoundPage(reply);
  });

  server.get('/s/:id/images/:imageId', async ({params}, reply) => {
    const image = await readPublishedRow(
      readLinkImage,
      imageParamsSchema,
      params,
    );
    return image
      ? reply.type('image/jpeg').send(image.data)
      : sendNotFoundPage(reply);
  });

  for (const path of ['/s', '/s/*']) {
    server.get(path, async (request, reply) => sendNotFoundPage(reply));
  }
}

export async function linkRoutes(server) {
  const addUrl = link => ({
    ...link,
    url: `${server.config.publicUrl}/s/${link.id}`,
  });

  server.post(
    '/links',
    {
      onRequest: server.requirePro,
      schema: {body: linkRequestSchema},
      bodyLimit: BODY_LIMIT_BYTES,
      config: {rateLimit: CREATION_RATE_LIMIT},
    },
    async ({account, body}, reply) => {
      const link = await server.runTransaction(client =>
        insertLink(client, account.userId, body),
      );
      return reply.code(201).send(addUrl(link));
    },
  );

  server.get(
    '/links',
    {onRequest: server.requireAccount},
    async ({account}) => ({
      links: (await listLinks(server.pool, account.userId)).map(addUrl),
    }),
  );

  server.delete(
    '/links/:id',
    {onRequest: server.requireAccount, schema: {params: linkParamsSchema}},
    async ({account, params}, reply) => {
      await deleteLink(server.pool, account.userId, params.id);
      return reply.code(204).send();
    },
  );

  server.register(viewerRoutes);
}
