import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {callbackify} from 'node:util';
import fastify from 'fastify';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {inboxRoutes} from './inbox_routes.js';

const HOST = '127.0.0.1';
const MAX_MESSAGE_COUNT = 1000;

/** Starts an SMTP server that keeps messages in memory, and serves them over HTTP on `port`. */
export async function startInbox(port) {
  const messages = [];

  async function storeMessage(stream, {envelope}) {
    const {from, subject, text, html} = await simpleParser(stream);
    messages.unshift({
      id: randomUUID(),
      receivedAt: Date.now(),
      from: from?.text,
      to: envelope.rcptTo[0].address,
      code: subject?.match(/\d{6}/)?.[0],
      subject,
      text,
      html,
    });
    messages.splice(MAX_MESSAGE_COUNT);
  }

  const httpServer = fastify({forceCloseConnections: true});
  httpServer.register(inboxRoutes, {messages});
  const url = await httpServer.listen({host: HOST, port});

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(storeMessage),
  });
  smtpServer.on('error', error => console.error(`Inbox: ${error.message}`));
  const smtpListener = smtpServer.listen(0, HOST);
  await once(smtpListener, 'listening');

  return {
    url,
    messages,
    smtpUrl: `smtp://${HOST}:${smtpListener.address().port}`,
    async close() {
      await httpServer.close();
      await new Promise(resolve => smtpServer.close(resolve));
    },
  };
}
