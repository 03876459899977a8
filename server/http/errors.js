import {isDatabaseUnavailable} from '../database/pool.js';
import {HttpError} from './HttpError.js';

const MAX_MESSAGE_LENGTH = 300;

const CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  415: 'unsupported_media_type',
};

function convertToHttpError(error, request) {
  if (error instanceof HttpError) {
    return error;
  }
  const {statusCode, message} = error;
  if (statusCode === 413) {
    return new HttpError(
      413,
      'payload_too_large',
      `body: Expected at most ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (statusCode >= 400 && statusCode < 500) {
    const code = CODES_BY_STATUS[statusCode] ?? 'invalid_request';
    return new HttpError(statusCode, code, message);
  }
  return isDatabaseUnavailable(error)
    ? new HttpError(503, 'database_unavailable', 'The database is unavailable')
    : new HttpError(500, 'internal_error', 'Internal server error');
}

export function handleError(error, request, reply) {
  const {statusCode, code, message, headers} = convertToHttpError(
    error,
    request,
  );
  if (statusCode >= 500) {
    request.log.error({err: error}, 'Request failed');
  }
  reply
    .code(statusCode)
    .headers({...headers, 'cache-control': 'no-store'})
    .type('application/json')
    .send({error: code, message: message.slice(0, MAX_MESSAGE_LENGTH)});
}

/** Fastify validator compiler for zod schemas. The error names the first invalid field. */
export function compileValidator({schema, httpPart}) {
  return input => {
    const {success, data, error} = schema.safeParse(input);
    if (success) {
      return {value: data};
    }
    const [{path, message}] = error.issues;
    const field = [httpPart, ...path].join('.');
    return {
      error: new HttpError(400, 'invalid_request', `${field}: ${message}`),
    };
  };
}
