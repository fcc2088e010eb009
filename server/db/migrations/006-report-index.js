import { sql } from 'kysely';

/** A weekly report reads the ones before it, so as not to repeat their steps. */
export async function up({ schema }) {
  await schema
    .createIndex('records_for_reports')
    .on('records')
    .columns(['user_id', 'type'])
    .where(sql`type = 'weeklyReport'`)
    .execute();
}
