import { sql } from 'kysely';

export async function up(db) {
  const { schema } = db;
  // JSON that says when each field of the record was written, and which of its texts had been seen.
  await schema.alterTable('records').renameColumn('base', 'history').execute();
  await sql`update records set history = null where history is not null`.execute(db);

  // The account's size, with 200 bytes for each row's keys.
  await schema
    .alterTable('sync_heads')
    .addColumn('bytes', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`
    update sync_heads
    set bytes = (select coalesce(sum(records.bytes + 200), 0) from records where records.user_id = sync_heads.user_id)
  `.execute(db);
}
