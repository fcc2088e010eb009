// PostgreSQL's classes: 08 connection, 57P shutting down or starting, 53300 too many connections, 40 a deadlock.
const AWAY_CODE = /^(08|57P|53300|40|SQLITE_BUSY|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN))/;

// pg gives these no code.
const AWAY_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export const isDatabaseAway = ({ code, message }) => AWAY_CODE.test(code) || AWAY_MESSAGE.test(message);

export const isStorageFull = ({ code }) => ['SQLITE_FULL', '53100', 'ENOSPC'].includes(code);

export const isMissingParent = ({ code }) => ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'].includes(code);
