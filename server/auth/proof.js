import { passwordSchema } from '#domain/accounts.js';
import { ApiError, unauthorized } from '../errors.js';
import { findPasskeyOwner } from './passkeys.js';
import { isPassword } from './secrets.js';
import { getUserRow } from './users.js';

export const wrongPassword = () => new ApiError(403, 'wrong_password', 'That is not this account’s password.');

/**
 * An unlocked phone is not enough for what cannot be undone: the body must also hold the user's `password` or
 * `passkey`. A wrong one is a 403, since a 401 would sign the app out. Gives the user's row.
 */
export async function requireProof(request) {
  const { server, user, body } = request;
  const row = await getUserRow(server.db, user.id);
  if (!row) throw unauthorized();

  if (body?.passkey) {
    if ((await findPasskeyOwner(request, body.passkey)) === user.id) return row;
    throw new ApiError(403, 'wrong_passkey', 'That is not a passkey of this account.');
  }
  const { password } = passwordSchema.validateSync(body);
  const isRight = () => isPassword(row.password_hash, password);
  if (await server.checkGuess(request, { userId: user.id, target: `proof of ${row.password_hash}` }, isRight))
    return row;
  throw wrongPassword();
}
