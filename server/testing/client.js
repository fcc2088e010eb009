import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a quiet evening of reading';

/** Sends over a real connection, in the shape that `apiClient` takes. */
export const overHttp = (url) => async (method, path, body, headers) => {
  const json = body === undefined ? {} : { 'content-type': 'application/json' };
  const response = await fetch(url + path, { method, headers: { ...json, ...headers }, body: JSON.stringify(body) });
  return { status: response.status, headers: Object.fromEntries(response.headers), text: await response.text() };
};

export const byInjection = (app) => async (method, url, payload, headers) => {
  const response = await app.inject({ method, url, payload, headers });
  return { status: response.statusCode, headers: response.headers, text: response.body };
};

/** `get(path, headers?)`, and `post` and `delete(path, body?, headers?)`. Each gives `{status, headers, body}`. */
export function apiClient(send, token) {
  async function call(method, path, body, headers) {
    const bearer = token ? { authorization: `Bearer ${token}` } : {};
    const { text, ...response } = await send(method, path, body, { ...bearer, ...headers });
    return { ...response, body: response.headers['content-type']?.includes('json') ? JSON.parse(text) : text };
  }

  return {
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body, headers) => call('POST', path, body, headers),
    delete: (path, body, headers) => call('DELETE', path, body, headers),
    as: (other) => apiClient(send, other),

    /** A new account: a client that sends its token, with its `token, user, recoveryCodes, email, password`. */
    async signUp(fields) {
      const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...fields };
      const { status, body } = await call('POST', '/auth/signup', credentials);
      assert.equal(status, 200, JSON.stringify(body));
      return { ...apiClient(send, body.token), ...credentials, ...body };
    },
  };
}
