import assert from 'node:assert/strict';
import { test } from 'node:test';
import first from '../../stores/records/testing/fixtures/device-1.json' with { type: 'json' };
import second from '../../stores/records/testing/fixtures/device-2.json' with { type: 'json' };
import { memoryDevice } from '../../stores/records/testing/memoryStorage.js';
import { newAccount } from './testing/world.js';

for (const [format, fixture] of Object.entries({ 1: first, 2: second })) {
  test(`a device store of format ${format} opens, and sends all that it holds but a refused record`, async () => {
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
}
