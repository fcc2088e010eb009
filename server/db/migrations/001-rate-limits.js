import { sql } from 'kysely';

/** PostgreSQL only. Unlogged, since counting a request should not wait for the disk, and a crash may forget it. */
export async function up(db) {
  await sql`
    create unlogged table rate_limits (
      key text primary key,
      user_id text references users (id) on delete cascade,
      hits integer not null,
      resets_at bigint not null
    )`.execute(db);
}
