import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {escape} from 'es-toolkit';
import {sendPage} from '../server/pages/page.js';
import {TEST_LOGINS} from './test_logins.js';

const REFRESH_INTERVAL_SECONDS = 3;
const VISIBLE_MESSAGE_COUNT = 20;

const TEST_LOGINS_SECTION = [
  'Test logins',
  TEST_LOGINS.map(
    ({email, description}) =>
      `<p><strong>${email}</strong><br>${description}</p>`,
  ).join(''),
];

const renderMessageSection = ({id, receivedAt, to, code = ''}) => [
  new Date(receivedAt).toLocaleTimeString(),
  `<p><strong style="font-size: 1.5rem; user-select: all">${code}</strong><br>
  ${escape(to)} · <a href="/messages/${id}">Open the email</a></p>`,
];

/** Serves `messages`, which is ordered newest first, as JSON and as a page. */
export async function inboxRoutes(server, {messages}) {
  server.register(fastifyStatic, {
    root: path.join(import.meta.dirname, '../public'),
  });

  server.get('/', async (request, reply) =>
    sendPage(reply.header('refresh', REFRESH_INTERVAL_SECONDS), {
      title: 'Dev inbox',
      summary:
        messages.length > 0
          ? 'Every email that the dev server sends arrives here, newest first.'
          : 'No email yet. Ask for a code on the app’s Sign in screen, and it appears here.',
      sections: [
        ...messages.slice(0, VISIBLE_MESSAGE_COUNT).map(renderMessageSection),
        TEST_LOGINS_SECTION,
      ],
    }),
  );

  server.get('/messages', async ({query: {to}}) =>
    messages.filter(message => !to || message.to === to.toLowerCase()),
  );

  server.get('/messages/:id', async ({params}, reply) => {
    const message = messages.find(({id}) => id === params.id);
    return message
      ? reply.type('text/html').send(message.html)
      : reply.redirect('/');
  });
}
