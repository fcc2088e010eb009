import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { serverOrigin, signUpSchema } from './accounts.js';

test('a server address has one spelling', () => {
  const spellings = {
    ' Study.Example.com/ ': 'https://study.example.com',
    'ｓｔｕｄｙ．ｅｘａｍｐｌｅ．ｃｏｍ': 'https://study.example.com',
    '192.168.1.20:3000': 'http://192.168.1.20:3000',
    'laptop.local:3000': 'http://laptop.local:3000',
    'https://192.168.1.20': 'https://192.168.1.20',
    'ftp://example.com': null,
    'https://user@example.com': null,
    'example.com/app': null,
    '': null,
  };
  for (const [typed, origin] of Object.entries(spellings)) assert.equal(serverOrigin(typed), origin, typed);
});

test('a server origin is its own spelling', () => {
  const addresses = fc.oneof(
    fc.domain(),
    fc.ipV4(),
    fc.domain().map((name) => `HTTP://${name}:81/`),
  );
  const isStable = (typed) => serverOrigin(serverOrigin(typed)) === serverOrigin(typed);
  fc.assert(fc.property(addresses, isStable), { seed: 1 });
});

test('a password’s length is counted in code points', () => {
  const accepts = (password) => signUpSchema.isValidSync({ email: 'a@example.com', password });
  assert.deepEqual(
    [7, 8, 256, 257].map((count) => accepts('😀'.repeat(count))),
    [false, true, true, false],
  );
});

test('a new email needs a real domain, in any script', () => {
  const accepts = (email) => signUpSchema.isValidSync({ email, password: 'a quiet evening' });
  const right = [
    "o'neil+study@mail.example.co.uk",
    'ｍｅｉ＠ｅｘａｍｐｌｅ．ｊｐ',
    '芽衣@例え.jp',
    'a..b.@docomo.ne.jp',
  ];
  const wrong = ['typo@gmail,com', 'typo@gmail', 'typo@gmail..com', 'typo@gmail.com.', 'ty,po@gmail.com', 'a@例え。jp'];
  assert.deepEqual([...right, ...wrong].filter(accepts), right);
});
