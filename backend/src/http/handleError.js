import {ApiError} from './ApiError.js';

// Socket errors, and the SQLSTATE classes for connection failure, exhaustion and shutdown.
const UNAVAILABLE_CODE_PATTERN = /^(E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)|08|53|57P)/;
// pg and pg-pool raise these without a code.
const UNAVAILABLE_MESSAGE_PATTERN = /Connection terminated|not queryable|timeout exceeded/;

function isDatabaseUnavailable(error) {
  return (
    error.syscall === 'connect' ||
    UNAVAILABLE_CODE_PATTERN.test(error.code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

export function convertToApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    const {bodyLimit} = request.routeOptions;
    return new ApiError(413, 'BODY_TOO_LARGE', `body: expected at most ${bodyLimit} bytes`);
  }
  if (error.statusCode === 429) {
    return new ApiError(429, 'RATE_LIMITED', error.message);
  }
  if (error.statusCode < 500) {
    return new ApiError(400, 'INVALID_INPUT', error.message);
  }
  // The details of a database error can hold row values, so only its stack is logged.
  request.log.error({route: request.routeOptions.url, code: error.code}, error.stack);
  return isDatabaseUnavailable(error)
    ? new ApiError(503, 'DATABASE_UNAVAILABLE', 'the database is unavailable')
    : new ApiError(500, 'INTERNAL_ERROR', 'internal server error');
}

export function handleError(error, request, reply) {
  const {statusCode, code, message, fields} = convertToApiError(error, request);
  return reply.code(statusCode).type('application/json').send({code, message, fields});
}

export function handleUnknownRoute(request) {
  throw new ApiError(404, 'NOT_FOUND', `route not found: ${request.method} ${request.url}`);
}
