export async function up({ schema }) {
  const add = (table, ...column) =>
    schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  // When older tokens were last used is unknown, so their time to expire runs from this upgrade.
  await add('tokens', 'used_at', 'bigint', (column) => column.notNull().defaultTo(Date.now()));
  await add('tokens', 'device_name', 'text');
  await schema.createIndex('tokens_by_use').on('tokens').column('used_at').execute();

  await add('users', 'used_at', 'bigint');
  await add('users', 'suspended_at', 'bigint');
  await add('users', 'deleted_at', 'bigint');
}
