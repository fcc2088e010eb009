import { PostgresDialect, sql } from 'kysely';
import noop from 'lodash/noop.js';
import pg from 'pg';
import * as rateLimits from './migrations/001-rate-limits.js';

export const ownMigrations = { '001-rate-limits': rateLimits };

/** What a serving process calls its connections. */
export const SERVING = 'reading-timer';

const LONGEST_SILENCE_MS = 8000;
const STALLED_AFTER_MS = 2000;

// Counts and times in milliseconds fit a number, which is also what SQLite gives.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const schemaOf = async (db) => (await sql`select current_schema()`.execute(db)).rows[0].current_schema;

function createPool({ databaseUrl, schema }, options) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    ...(schema && { options: `-c search_path=${schema}` }),
    ...options,
  });
  // A dropped connection fails its query and leaves the pool. Unheard, the event would also end the process.
  return pool.on('error', noop).on('connect', (client) => client.on('error', noop));
}

/** A frozen database keeps its connections open and says nothing, so this pool hangs up on one that stays silent. */
const impatientPool = (config, options) =>
  createPool(config, { application_name: SERVING, idleTimeoutMillis: 5000, ...options }).on(
    'connect',
    ({ connection: { stream } }) => stream.setTimeout(LONGEST_SILENCE_MS, () => stream.destroy()),
  );

// PostgreSQL's own idle_in_transaction_session_timeout misses a process that stops in the middle of a statement.
const END_STALLED = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where application_name = current_setting('application_name') and usename = current_user
    and datname = current_database() and wait_event_type = 'Client'
    and state_change < now() - interval '${STALLED_AFTER_MS} ms'
    and pid in (select unnest(pg_blocking_pids(pid)) from pg_stat_activity where wait_event_type = 'Lock')`;

/** While a connection is kept waiting, this ends the transaction of any server process that has stalled in its way. */
function servingPool(config) {
  const [pool, spare] = [impatientPool(config), impatientPool(config, { max: 1 })];
  const timers = new WeakMap();
  const endStalled = () => spare.waitingCount || spare.query(END_STALLED).catch(noop);
  pool.on('acquire', (client) => timers.set(client, setInterval(endStalled, STALLED_AFTER_MS / 2).unref()));
  pool.on('release', (_error, client) => clearInterval(timers.get(client)));
  return { connect: () => pool.connect(), end: () => Promise.all([pool.end(), spare.end()]) };
}

export const createDialect = (config, { serving } = {}) =>
  new PostgresDialect({ pool: serving ? servingPool(config) : createPool(config) });
