/**
 * An HTTP client for tests and demo data. `sendRequest` returns `{status, headers, body}` for any
 * status. `get`, `post`, `patch`, `put` and `delete` return the body, and throw on an error status.
 */
export function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const isRawBody = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      body: isRawBody ? body : JSON.stringify(body),
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
  }

  function createMethod(method) {
    return async (path, body, headers) => {
      const response = await sendRequest(method, path, body, headers);
      if (response.status >= 400) {
        const {code, message, fields} = response.body;
        const error = new Error(`${method} ${path} returned ${response.status}: ${message}`);
        const fieldNames = Object.keys(fields ?? {});
        throw Object.assign(error, {status: response.status, code, fieldNames});
      }
      return response.body;
    };
  }

  return {
    token,
    sendRequest,
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    put: createMethod('PUT'),
    delete: createMethod('DELETE'),
  };
}
