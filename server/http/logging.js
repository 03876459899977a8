// Logs are built from an allowlist. URLs hold link ids and tags, and the messages of database,
// SMTP, JSON and store errors quote their input, so neither is ever written.
import {randomUUID} from 'node:crypto';
import {LogController} from 'fastify';

const MAX_CAUSE_DEPTH = 3;

const serializeRequest = request => ({
  method: request.method,
  route: request.routeOptions?.url,
});

function serializeError(error, depth = 0) {
  if (!(error instanceof Error) || depth > MAX_CAUSE_DEPTH) {
    return undefined;
  }
  return {
    type: error.constructor.name,
    code: error.code,
    status: error.responseCode ?? error.httpStatusCode ?? error.status,
    table: error.table,
    constraint: error.constraint,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/(?<=^ {4})at .*/gm)
      ?.join('\n'),
    cause: serializeError(error.cause, depth + 1),
  };
}

/** Supplies a message where pino would default to `error.message`. */
function logMethod(args, method) {
  const hasMessage = args.some(argument => typeof argument === 'string');
  method.apply(this, hasMessage ? args : [args[0], 'Unlabelled event']);
}

/** Writes one line per request, and replaces the default lines that quote a URL or an error. */
class RedactingLogController extends LogController {
  incomingRequest() {}

  routeNotFound() {}

  requestCompleted(error, request, reply) {
    request.log[error ? 'error' : 'info'](
      {
        ...serializeRequest(request),
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        err: error,
      },
      'Request completed',
    );
  }

  defaultErrorLog(error, request) {
    request.log.error({req: request, err: error}, 'Error handler failed');
  }

  writeHeadError(error, request) {
    request.log.error({req: request, err: error}, 'Writing headers failed');
  }

  headersAlreadySent(error, request) {
    request.log.warn({req: request, err: error}, 'Reply was already sent');
  }
}

/** Returns Fastify's logging options. `stream` defaults to standard output. */
export const getLoggingOptions = (level, stream) => ({
  genReqId: () => randomUUID(),
  logController: new RedactingLogController(),
  logger: {
    level,
    stream,
    hooks: {logMethod},
    serializers: {req: serializeRequest, err: error => serializeError(error)},
  },
});
