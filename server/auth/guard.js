import { ApiError, unauthorized } from '../errors.js';
import { findTokenOwner } from './tokens.js';
import { toUser } from './users.js';

/** Route options that let a caller in without a token. */
export const PUBLIC = { config: { public: true } };

export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function refuseIfSuspended(row) {
  if (row.suspended_at) throw new ApiError(403, 'suspended', 'Whoever runs this server has suspended this account.');
}

/** Sets `request.user`, or answers 401 before any body is read. */
export async function requireUser(request) {
  const { routeOptions, server } = request;
  if (routeOptions.config.public) return;
  const token = bearerToken(request);
  const row = token && (await findTokenOwner(server.db, token, server.now()));
  if (!row) throw unauthorized();
  if (!routeOptions.config.evenIfSuspended) refuseIfSuspended(row);
  request.user = toUser(row);
}
