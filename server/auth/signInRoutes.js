import { randomUUID } from 'node:crypto';
import { emailKey, idSchema, recoverSchema, signInSchema, signUpSchema } from '#domain/accounts.js';
import { ApiError } from '../errors.js';
import { deviceNameOf } from './devices.js';
import { bearerToken, PUBLIC, refuseIfSuspended } from './guard.js';
import { findPasskeyOwner } from './passkeys.js';
import { issueRecoveryCodes, spendRecoveryCode } from './recoveryCodes.js';
import { digest, hashPassword, isPassword } from './secrets.js';
import { issueToken, revokeTokenByHash, revokeTokens } from './tokens.js';
import { emailTaken, findUserRow, getUserRow, swapPasswordHash, toUser } from './users.js';

const wrongCredentials = () => new ApiError(401, 'wrong_credentials', 'That email and password do not match.');
const wrongCode = () => new ApiError(401, 'wrong_code', 'That email and recovery code do not match.');

export async function signInRoutes(app) {
  const { config, db, now } = app;
  const inTransaction = (work) => db.transaction().execute(work);

  async function admit(request, transaction, row) {
    refuseIfSuspended(row);
    const token = await issueToken(transaction, { userId: row.id, deviceName: deviceNameOf(request), now: now() });
    return { token, user: toUser(row) };
  }

  async function userByPassword(request) {
    const { email, password } = signInSchema.validateSync(request.body);
    const row = await findUserRow(db, email);
    // An unknown email takes as long as a wrong password, and is limited in the same way.
    const isRight = () => (row ? isPassword(row.password_hash, password) : hashPassword(password).then(() => false));
    if (await app.checkGuess(request, { userId: row?.id, target: row?.password_hash ?? emailKey(email) }, isRight))
      return row;
    throw wrongCredentials();
  }

  async function userByPasskey(request) {
    const userId = await findPasskeyOwner(request, request.body.passkey);
    const row = userId && (await getUserRow(db, userId));
    if (row) return row;
    throw new ApiError(401, 'wrong_passkey', 'That passkey was not accepted.');
  }

  app.post('/auth/signup', PUBLIC, async (request) => {
    if (!config.signup) throw new ApiError(403, 'signup_closed', 'This server is not taking new accounts.');
    const { email, password, displayName, timeZone } = signUpSchema.validateSync(request.body);
    await app.countSignUp(request);
    const values = {
      id: randomUUID(),
      email: emailKey(email),
      password_hash: await hashPassword(password),
      display_name: displayName?.trim() ?? '',
      time_zone: timeZone || 'UTC',
      created_at: now(),
    };
    return inTransaction(async (transaction) => {
      const row = await transaction
        .insertInto('users')
        .values(values)
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!row) throw emailTaken();
      return {
        ...(await admit(request, transaction, row)),
        recoveryCodes: await issueRecoveryCodes(transaction, row.id),
      };
    });
  });

  app.post('/auth/signin', PUBLIC, async (request) => {
    const row = await (request.body?.passkey ? userByPasskey(request) : userByPassword(request));
    return inTransaction(async (transaction) => {
      if (!(await swapPasswordHash(transaction, row, row.password_hash))) throw wrongCredentials();
      return admit(request, transaction, row);
    });
  });

  app.post('/auth/recover', PUBLIC, async (request) => {
    const { email, code, newPassword } = recoverSchema.validateSync(request.body);
    const passwordHash = await hashPassword(newPassword);
    const row = await findUserRow(db, email);
    if (!row) throw wrongCode();
    return inTransaction(async (transaction) => {
      await transaction.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', row.id).execute();
      if (!(await spendRecoveryCode(transaction, row.id, code))) throw wrongCode();
      // Whoever had taken the account may have left themselves a way back in.
      await revokeTokens(transaction, row.id);
      await transaction.deleteFrom('passkeys').where('user_id', '=', row.id).execute();
      return admit(request, transaction, row);
    });
  });

  // For a device that lost the reply to a deletion. An id cannot be guessed, so this tells a stranger nothing.
  app.post('/auth/exists', PUBLIC, async ({ body }) => ({
    exists: Boolean(await getUserRow(db, idSchema.validateSync(body).id)),
  }));

  app.post('/auth/signout', { config: { evenIfSuspended: true } }, async (request, reply) => {
    await revokeTokenByHash(db, digest(bearerToken(request)));
    return reply.code(204).send();
  });
}
