import { sql } from 'kysely';
import { ownedByUser, required } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('ai_months')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('period_start', 'text', required)
    .addColumn('used', 'integer', required)
    .addColumn('ad_bonus', 'integer', required)
    .addColumn('ad_used', 'integer', required)
    .addPrimaryKeyConstraint('ai_months_key', ['user_id', 'period_start'])
    .execute();

  await schema
    .createTable('ad_views')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('request_id', 'text', required)
    .addColumn('day', 'text', required)
    .addPrimaryKeyConstraint('ad_views_key', ['user_id', 'request_id'])
    .execute();

  // A row holds a request's credits while it runs. With a cost of 0 and no attempt, it marks a cancelled id.
  await schema
    .createTable('ai_reservations')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('request_id', 'text', required)
    .addColumn('attempt', 'text')
    .addColumn('input_hash', 'text')
    .addColumn('reuse_hash', 'text')
    .addColumn('cost', 'integer', required)
    .addColumn('period_start', 'text')
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('ai_reservations_key', ['user_id', 'request_id'])
    .execute();

  // What was paid for, apart from the records that a device can push. A row goes when its record is deleted.
  await schema
    .createTable('ai_results')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('request_id', 'text', required)
    .addColumn('input_hash', 'text', required)
    .addColumn('reuse_hash', 'text')
    .addColumn('record_id', 'text', required)
    .addColumn('result', 'text', required)
    .addPrimaryKeyConstraint('ai_results_key', ['user_id', 'request_id'])
    .execute();
  await schema.createIndex('ai_results_by_reuse').on('ai_results').columns(['user_id', 'reuse_hash']).execute();
  await schema.createIndex('ai_results_by_record').on('ai_results').columns(['user_id', 'record_id']).execute();

  // Practice questions read these. Leaving the other types out keeps a push of sessions as fast as it was.
  await schema
    .createIndex('records_for_questions')
    .on('records')
    .columns(['user_id', 'type'])
    .where(sql`type = 'deck' or type = 'card'`)
    .execute();
}
