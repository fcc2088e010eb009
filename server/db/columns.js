/** For `addColumn('user_id', 'text', ownedByUser)`: the row goes when its account is deleted. */
export const ownedByUser = (column) => maybeOwnedByUser(column).notNull();

export const maybeOwnedByUser = (column) => column.references('users.id').onDelete('cascade');

export const required = (column) => column.notNull();

export const primaryKey = (column) => column.notNull().primaryKey();
