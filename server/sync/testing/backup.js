const TABLES = ['sync_heads', 'sync_commits', 'records'];

/** Copies what sync holds of a user. Gives a function that puts the copy back, as a restore from backup does. */
export async function backUp(db, userId) {
  const read = (table) => db.selectFrom(table).selectAll().where('user_id', '=', userId).execute();
  const copies = await Promise.all(TABLES.map(read));
  return () =>
    db.transaction().execute(async (trx) => {
      for (const [index, table] of TABLES.entries()) {
        await trx.deleteFrom(table).where('user_id', '=', userId).execute();
        if (copies[index].length) await trx.insertInto(table).values(copies[index]).execute();
      }
    });
}
