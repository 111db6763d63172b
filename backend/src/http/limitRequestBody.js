import {z} from 'zod';

import {createFieldError} from './ApiError.js';

const arrayLimitsBySchema = new WeakMap();

function getArrayLimits(bodySchema) {
  if (!arrayLimitsBySchema.has(bodySchema)) {
    const {properties = {}} = z.toJSONSchema(bodySchema, {io: 'input', unrepresentable: 'any'});
    const limits = Object.entries(properties)
      .filter(([, {maxItems}]) => maxItems !== undefined)
      .map(([field, {maxItems}]) => ({field, maxItems}));
    arrayLimitsBySchema.set(bodySchema, limits);
  }
  return arrayLimitsBySchema.get(bodySchema);
}

// zod validates every element before the length, and a 1 MB body can hold half a million elements.
function assertArrayLengths(bodySchema, body) {
  for (const {field, maxItems} of getArrayLimits(bodySchema)) {
    if (Array.isArray(body[field]) && body[field].length > maxItems) {
      throw createFieldError('INVALID_INPUT', field, `expected at most ${maxItems} items`);
    }
  }
}

/**
 * A preValidation hook. It enforces the `max` of each array field in the route's body schema, and
 * discards the body of a route without one, so that no handler receives unvalidated input.
 */
export async function limitRequestBody(request) {
  if (!request.body) {
    return;
  }
  const bodySchema = request.routeOptions.schema?.body;
  if (bodySchema) {
    assertArrayLengths(bodySchema, request.body);
  } else {
    request.body = undefined;
  }
}
