import fastifyStatic from '@fastify/static';
import {SERVER_PATH_PATTERN} from '../../common/api_paths.js';
import {HttpError} from './HttpError.js';

// Metro puts a hash of the content in the names of bundles and assets.
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function setHeaders(reply, filePath) {
  reply.header(
    'cache-control',
    HASHED_FILE_PATTERN.test(filePath)
      ? 'public, max-age=31536000, immutable'
      : 'no-cache',
  );
}

/** A missing script or image must be a 404; with the shell, a browser would cache HTML as it. */
function isClientRoute({method, url}) {
  const [path] = url.split('?');
  return (
    ['GET', 'HEAD'].includes(method) &&
    !SERVER_PATH_PATTERN.test(path) &&
    !path.includes('.')
  );
}

/** Serves `webDirectory`, if given, with its index.html for every route of the web client. */
export async function webClientRoutes(server, {webDirectory}) {
  if (webDirectory) {
    await server.register(fastifyStatic, {
      root: webDirectory,
      cacheControl: false,
      setHeaders,
    });
  }
  server.setNotFoundHandler(async (request, reply) => {
    if (!webDirectory || !isClientRoute(request)) {
      throw new HttpError(404, 'not_found', 'No such route');
    }
    return reply.sendFile('index.html');
  });
}
