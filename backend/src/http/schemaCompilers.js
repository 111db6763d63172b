import {z} from 'zod';

import {ApiError} from './ApiError.js';

const MAX_REPORTED_ISSUES = 20;
// zod's message for unknown keys quotes every one of them.
const MAX_MESSAGE_LENGTH = 200;

function describeIssue(issue) {
  return (issue.params?.message ?? issue.message).slice(0, MAX_MESSAGE_LENGTH);
}

function createValidationError(issues, httpPart) {
  const entries = issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => [issue.path.join('.') || httpPart, describeIssue(issue)]);
  const message = entries.map(([field, problem]) => `${field}: ${problem}`).join('; ');
  return new ApiError(400, 'INVALID_INPUT', message, Object.fromEntries(entries));
}

export function compileValidator({schema, httpPart}) {
  return input => {
    const result = schema.safeParse(input ?? {});
    return result.success
      ? {value: result.data}
      : {error: createValidationError(result.error.issues, httpPart)};
  };
}

/** Parsing drops every field that the response schema does not list. */
export function compileSerializer({schema}) {
  const compiledSchema = z.compile(schema);
  return response => JSON.stringify(compiledSchema.parse(response));
}
