import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { createAuthenticator } from './testing/authenticator.js';
import { createTestServer } from './testing/index.js';
import { callRoute, EVERYTHING_ON, nameOf, sampleBody } from './testing/samples.js';

const server = await createTestServer({ env: { ...EVERYTHING_ON, RATE_LIMIT: '1000000' } });
after(() => server.close());

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 7),
  numRuns: Number(process.env.FUZZ_RUNS ?? 40),
  endOnFailure: true,
};

const awkward = fc.constantFrom(
  ...[undefined, null, true, -1, 0, 0.5, 1e308, 2 ** 53, [], {}, [null], [[]], { length: 1e9 }, { toString: 1 }],
  ...['', ' ', '\0', 'a\0@b', '\ud800', "'; drop table users; --", '${path}', '%{x}', '__proto__', 'constructor'],
  ...['0000-00-00', '9999-12-31', '😀'.repeat(1500), 'a'.repeat(20_000), 'a '.repeat(990), '.'.repeat(1990)],
);
const anyValue = fc.oneof(
  { arbitrary: awkward, weight: 3 },
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
);

const pathsIn = (value) => [
  [],
  ...Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) =>
    pathsIn(inner).map((path) => [key, ...path]),
  ),
];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], rest, replacement),
  });
}

function assertSound({ status, body }) {
  assert.ok(status < 500, `${status} ${JSON.stringify(body)}`);
  if (status >= 400) assert.deepEqual([typeof body.error.code, typeof body.error.message], ['string', 'string']);
}

/** Sends `makeBody(user)` with one of its parts replaced, many times. */
async function fuzz(route, makeBody) {
  let user = await server.signUp();
  const property = fc.asyncProperty(fc.noBias(fc.nat()), anyValue, async (pick, value) => {
    const valid = await makeBody(user);
    const paths = pathsIn(valid);
    const json = JSON.stringify(replaced(valid, paths[pick % paths.length], value));
    const reply = await callRoute(user, route, json, { 'content-type': 'application/json' });
    assertSound(reply);
    // A call that went through may have changed the password or ended the session, and wrong guesses add up.
    if (!route.url.startsWith('/ai') && [200, 204, 429].includes(reply.status)) user = await server.signUp();
  });
  await fc.assert(property, RUNS);
}

for (const route of server.routes.filter(({ method }) => method !== 'GET')) {
  test(`${nameOf(route)} takes a broken body with no fault`, () => fuzz(route, (user) => sampleBody(route, user)));
}

test('signing in takes a broken passkey with no fault', async () => {
  const [owner, key] = [await server.signUp(), createAuthenticator('http://localhost')];
  const post = async (client, url, body) => (await callRoute(client, { method: 'POST', url }, body)).body;
  const passkey = key.create(await post(owner, '/account/passkeys/options', { password: owner.password }));
  assert.equal((await post(owner, '/account/passkeys', { passkey })).passkeys.length, 1);
  await fuzz({ method: 'POST', url: '/auth/signin' }, async () => ({
    passkey: key.get(await post(server, '/auth/passkey-options')),
  }));
});

test('every route takes stray bytes, queries and headers with no fault', async () => {
  const user = await server.signUp();
  const request = fc.record({
    route: fc.constantFrom(...server.routes.filter(({ url }) => url !== '/auth/signout')),
    suffix: fc.oneof(
      fc.constantFrom('', '', '/%', '/%00', '?since=%00', '?since=1&since=2'),
      fc.webQueryParameters().map((query) => `?since=${query}`),
    ),
    bytes: fc.oneof(
      fc.uint8Array(),
      fc.constantFrom('{', '{"__proto__":{"a":1}}', '['.repeat(30_000) + ']'.repeat(30_000)),
    ),
    type: fc.constantFrom('application/json', 'application/json', 'text/plain', 'image/png', ';', ''),
    headers: fc.dictionary(
      fc.constantFrom('accept-language', 'accept-encoding', 'content-encoding', 'host', 'authorization'),
      fc.string({ minLength: 1 }),
    ),
  });
  const property = fc.asyncProperty(request, async ({ route, suffix, bytes, type, headers }) => {
    const body = route.method === 'GET' ? undefined : Buffer.from(bytes);
    const sent = { 'content-type': type, ...headers, ...(headers['accept-encoding'] && { 'x-no-compression': '1' }) };
    assertSound(await user.call(route.method, route.url + suffix, body, sent));
  });
  await fc.assert(property, { ...RUNS, numRuns: RUNS.numRuns * 20 });
});

test('a body over 64 KB is refused by name on every route but the push', async () => {
  const user = await server.signUp();
  for (const route of server.routes.filter(({ method, url }) => method !== 'GET' && url !== '/sync')) {
    const { status, body } = await callRoute(user, route, { padding: 'x'.repeat(64 * 1024) });
    assert.deepEqual(
      [status, body.error],
      [413, { code: 'too_large', message: 'This request must be at most 64 KB.' }],
      nameOf(route),
    );
  }
});

test('deep nesting, and a field with the name of a built-in method, are refused on every route', async () => {
  const user = await server.signUp();
  for (const route of server.routes.filter(({ method, url }) => method !== 'GET' && url !== '/sync')) {
    const valid = await sampleBody(route, user);
    for (const extra of [{ toString: 1 }, { notes: JSON.parse('['.repeat(16) + ']'.repeat(16)) }])
      assert.equal((await callRoute(user, route, { ...valid, ...extra })).status, 400, nameOf(route));
  }
});
