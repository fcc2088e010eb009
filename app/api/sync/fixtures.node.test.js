import assert from 'node:assert/strict';
import { test } from 'node:test';
import fixture from '../../stores/records/testing/fixtures/device-1.json' with { type: 'json' };
import { memoryDevice } from '../../stores/records/testing/memoryStorage.js';
import { newAccount } from './testing/world.js';

test('a device store of the first release opens, and sends all that it holds but the refused record', async () => {
  const account = await newAccount();
  account.wait(10);
  const device = await account.device({ disk: memoryDevice(Object.entries(fixture.texts)) });
  assert.deepEqual(device.contents(), fixture.records);
  assert.equal(device.store.table.waiting.size, 2);
  await device.sync();
  assert.deepEqual(
    await account.onServer(),
    fixture.records.filter((record) => !record.rejected),
  );
});
