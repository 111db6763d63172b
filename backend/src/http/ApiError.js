/** An error that is sent to the client as `{code, message, fields?}`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fields = fields;
  }
}

export function createFieldError(code, field, message) {
  return new ApiError(400, code, `${field}: ${message}`, {[field]: message});
}

export function createForbiddenError(message) {
  return new ApiError(403, 'FORBIDDEN', message);
}

export function createNotFoundError(field, id) {
  return new ApiError(404, 'NOT_FOUND', `${field} not found: ${id}`);
}

export function createConflictError(code, message) {
  return new ApiError(409, code, message);
}
