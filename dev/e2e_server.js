import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import {E2E_PORT} from './ports.js';

const server = fastify();
server.register(fastifyStatic, {root: path.resolve('dist/dev')});
server.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
await server.listen({host: '127.0.0.1', port: E2E_PORT});
