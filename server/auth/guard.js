import { unauthorized } from '../errors.js';
import { findTokenOwner } from './tokens.js';
import { toUser } from './users.js';

/** Route options that let a caller in without a token. */
export const PUBLIC = { config: { public: true } };

export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Sets `request.user`, or answers 401 before any body is read. */
export async function requireUser(request) {
  if (request.routeOptions.config.public) return;
  const token = bearerToken(request);
  const row = token && (await findTokenOwner(request.server.db, token));
  if (!row) throw unauthorized();
  request.user = toUser(row);
}
