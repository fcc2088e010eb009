import { sql } from 'kysely';
import { ownedByUser, required } from '../columns.js';

export async function up({ schema }) {
  // Every writer of a user's records locks this row first, so that `seq` numbers their changes in commit order.
  await schema
    .createTable('sync_heads')
    .addColumn('user_id', 'text', (column) => ownedByUser(column).primaryKey())
    .addColumn('seq', 'bigint', required)
    .addColumn('mark', 'text', required)
    .addColumn('live', 'integer', required)
    .execute();

  await schema
    .createTable('sync_commits')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('seq', 'bigint', required)
    .addColumn('mark', 'text', required)
    .addPrimaryKeyConstraint('sync_commits_key', ['user_id', 'seq'])
    .execute();

  await schema
    .createTable('records')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('id', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('type', 'text', required)
    .addColumn('updated_at', 'text', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('source_id', 'text')
    .addColumn('device', 'text')
    .addColumn('base', 'text')
    .addColumn('digest', 'text', required)
    .addColumn('bytes', 'integer', required)
    // JSON as text, since `jsonb` refuses NUL.
    .addColumn('data', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['user_id', 'id'])
    .execute();
  await schema.createIndex('records_by_seq').on('records').columns(['user_id', 'seq']).execute();
  await schema
    .createIndex('records_by_source')
    .on('records')
    .columns(['user_id', 'source_id'])
    .where(sql`source_id is not null`)
    .execute();
}
