import { maybeOwnedByUser, ownedByUser, primaryKey, required } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('display_name', 'text', required)
    .addColumn('tier', 'text', (column) => column.notNull().defaultTo('free'))
    .addColumn('time_zone', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .execute();

  await schema
    .createTable('tokens')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema.createIndex('tokens_by_user').on('tokens').column('user_id').execute();

  await schema
    .createTable('recovery_codes')
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('hash', 'text', required)
    .addPrimaryKeyConstraint('recovery_codes_key', ['user_id', 'hash'])
    .execute();

  await schema
    .createTable('passkeys')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', ownedByUser)
    .addColumn('public_key', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('used_at', 'bigint')
    .execute();
  await schema.createIndex('passkeys_by_user').on('passkeys').column('user_id').execute();

  await schema
    .createTable('challenges')
    .addColumn('challenge', 'text', primaryKey)
    .addColumn('user_id', 'text', maybeOwnedByUser)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('challenges_by_expiry').on('challenges').column('expires_at').execute();
}
