/** Answered with `statusCode` and `{error: code, message}`. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(statusCode, code, message, {headers = {}, cause} = {}) {
    super(message, {cause});
    this.statusCode = statusCode;
    this.code = code;
    this.headers = headers;
  }
}
