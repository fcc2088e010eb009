import { existsSync } from 'node:fs';
import { NewerDatabaseError, openDatabase } from '../db/index.js';
import { isDatabaseAway } from '../db/faults.js';
import { carryAccountsOver, readAccounts } from '../restore/accounts.js';
import { postgresRestore } from '../restore/postgres.js';
import { sqliteRestore } from '../restore/sqlite.js';

export const usage = 'restore FILE';
export const summary = 'Put the records back as a backup has them, and keep the accounts as they are now';

/** The present database as `{db, accounts}`, or undefined when it is damaged. */
async function openPresent(config) {
  let db;
  try {
    db = await openDatabase(config);
    return { db, accounts: await readAccounts(db) };
  } catch (error) {
    await db?.destroy();
    if (error instanceof NewerDatabaseError || isDatabaseAway(error)) throw error;
  }
}

/** The backup is made ready beside the present database, which stays as it is until the two change places. */
async function restore(place, file, config) {
  if (await place.isInUse()) throw new Error('The database is in use. Stop the server first.');
  const staged = await place.stage(file).catch((error) => {
    throw new Error(`${file} cannot be restored, and nothing was changed. ${error.message}`);
  });

  const present = place.hasPresent() ? await openPresent(config) : undefined;
  const restored = await openDatabase(staged);
  const accounts = await carryAccountsOver(restored, present).finally(() =>
    Promise.all([restored.destroy(), present?.db.destroy()]),
  );

  const aside = await place.swap(`before_restore_${new Date().toISOString().replace(/\D/g, '')}`);
  console.log(`Restored ${file}.\n${accounts}\nDevices send again whatever they have that the backup lacks.`);
  if (aside) console.log(`The database that was there is in ${aside}. Delete it once all is well.`);
}

export async function run({ args, config }) {
  if (args.length !== 1) throw new Error(`Usage: reading-timer ${usage}`);
  const [file] = args;
  if (!existsSync(file)) throw new Error(`There is no file at ${file}.`);
  const place = await (config.databaseUrl ? postgresRestore : sqliteRestore)(config);
  await restore(place, file, config).finally(place.close);
}
