import { sql } from 'kysely';

export async function up({ schema }) {
  const columns = {
    charged: 'integer',
    // While work on a result is still to be done: its task and language, and since when it has waited.
    follow_up_task: 'text',
    follow_up_language: 'text',
    follow_up_since: 'bigint',
    // JSON: what each step so far gave.
    follow_up_outputs: 'text',
    // The process that is on it, and when another may take over.
    follow_up_owner: 'text',
    follow_up_lease: 'bigint',
  };
  for (const [name, type] of Object.entries(columns))
    await schema.alterTable('ai_results').addColumn(name, type).execute();
  await schema
    .createIndex('ai_results_to_follow_up')
    .on('ai_results')
    .column('follow_up_since')
    .where(sql`follow_up_since is not null`)
    .execute();
}
