import { after } from 'node:test';
import sortBy from 'lodash/sortBy.js';
import { backUp } from '../../../../server/sync/testing/backup.js';
import { MINUTE, NOON, pullAll } from '../../../../server/sync/testing/records.js';
import { createTestServer } from '../../../../server/testing/index.js';
import { openDevice, requestsTo } from './device.js';

export * from '../../../../server/sync/testing/records.js';
export * from './device.js';

const clock = { time: NOON };
export const server = await createTestServer({ now: () => clock.time });
const address = await server.listen();
after(() => server.close());

/** A new account on the real server, at noon. Time moves only by `wait`. */
export async function newAccount() {
  clock.time = NOON;
  const user = await server.signUp();
  const requests = requestsTo(() => address, user.token);
  return {
    user,
    now: () => clock.time,
    wait: (minutes) => void (clock.time += Math.round(minutes * MINUTE)),
    /** `skew` gives how many milliseconds this device's clock is ahead. */
    device: ({ skew = () => 0, disk } = {}) => openDevice({ requests, disk, now: () => clock.time + skew() }),
    onServer: async () => sortBy(await pullAll(user), 'id'),
    backUp: () => backUp(server.db, user.user.id),
  };
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

export const change = (device, { type, id }, data) => device.store.save({ type, id, data });

export const keptOn = (device) => device.store.list('keptText').map(({ data }) => data.fields);

/** Two devices of a new account that both have these records, a minute later. */
export async function sharing(records) {
  const account = await newAccount();
  const [one, two] = [await account.device(), await account.device()];
  await one.store.save(records);
  await syncInTurn(one, two);
  account.wait(1);
  return { account, one, two };
}

/** Two devices share a record, and then each edits it offline, the second a minute later. */
export async function editedOnBoth(record, first, second) {
  const { account, one, two } = await sharing(record);
  await change(one, record, first);
  account.wait(1);
  await change(two, record, second);
  return { account, one, two };
}
