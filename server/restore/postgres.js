import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { SERVING } from '../db/postgres.js';
import { runPostgresTool } from '../db/postgresTools.js';

const STAGING = 'restoring';
const MEANWHILE = 'restoring_aside';

const moveTables = (from, to) => `
  do $$ declare moved text; begin
    for moved in select tablename from pg_tables where schemaname = ${pg.escapeLiteral(from)} loop
      execute format('alter table %I.%I set schema %I', ${pg.escapeLiteral(from)}, moved, ${pg.escapeLiteral(to)});
    end loop;
  end $$;`;

export async function postgresRestore({ databaseUrl }) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  const ask = async (question, ...values) =>
    (await client.query(`select ${question} as answer`, values)).rows[0].answer;
  const [home, folder] = [await ask('current_schema()'), await mkdtemp(join(tmpdir(), 'reading-timer-restore-'))];
  const hadTables = await ask("to_regclass('kysely_migration') is not null");
  const removeStaged = `drop schema if exists ${STAGING} cascade;`;

  return {
    hasPresent: () => hadTables,

    isInUse: () =>
      ask(
        'exists (select from pg_stat_activity where datname = current_database() and application_name = $1)',
        SERVING,
      ),

    /** A dump names its own schema. So, in one transaction, the present tables step aside while it loads, and step back. */
    async stage(file) {
      const script = join(folder, 'backup.sql');
      await runPostgresTool('pg_restore', ['--no-owner', `--schema=${home}`, `--file=${script}`, '--', file]);
      const before = `${removeStaged} create schema ${STAGING}; create schema ${MEANWHILE}; ${moveTables(home, MEANWHILE)}`;
      const after = `${moveTables(home, STAGING)} ${moveTables(MEANWHILE, home)} drop schema ${MEANWHILE};`;
      // The terse form of an error quotes no row, and so no student's text.
      const options = [
        '--no-psqlrc',
        '--quiet',
        '--single-transaction',
        '--set=ON_ERROR_STOP=1',
        '--set=VERBOSITY=terse',
      ];
      await runPostgresTool('psql', [...options, '-c', before, '-f', script, '-c', after], databaseUrl);
      if (!(await ask(`to_regclass('${STAGING}.kysely_migration') is not null`)))
        throw new Error(`It has no tables of Reading Timer in the schema ${home}.`);
      return { databaseUrl, schema: STAGING };
    },

    async swap(name) {
      // The statements of one query are one transaction.
      await client.query(
        `${hadTables ? `create schema ${name}; ${moveTables(home, name)}` : ''} ${moveTables(STAGING, home)}`,
      );
      return hadTables && `the schema ${name}`;
    },

    async close() {
      await rm(folder, { recursive: true });
      await client.query(removeStaged).finally(() => client.end());
    },
  };
}
