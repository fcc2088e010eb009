import { emailKey, newEmailSchema, newNameSchema, newPasswordSchema } from '#domain/accounts.js';
import { closeAccount, removeClosedAccount } from './deletion.js';
import { deviceRoutes } from './devices.js';
import { bearerToken } from './guard.js';
import { housekeeping } from './housekeeping.js';
import { requireProof, wrongPassword } from './proof.js';
import { countRecoveryCodes, issueRecoveryCodes } from './recoveryCodes.js';
import { hashPassword } from './secrets.js';
import { revokeTokens } from './tokens.js';
import { swapPasswordHash, updateUser } from './users.js';

export async function accountRoutes(app) {
  const { db, now } = app;
  app.register(deviceRoutes).register(housekeeping);

  /** Runs `work` in a transaction, unless the password has changed since `row` was proved. */
  const whileProved = (row, passwordHash, work) =>
    db.transaction().execute(async (transaction) => {
      if (!(await swapPasswordHash(transaction, row, passwordHash))) throw wrongPassword();
      return work(transaction);
    });

  app.get('/account', async ({ user }) => ({ user, recoveryCodesLeft: await countRecoveryCodes(db, user.id) }));

  app.post('/account/verify', async (request, reply) => {
    await requireProof(request);
    return reply.code(204).send();
  });

  app.post('/account/name', async ({ user, body }) => {
    const { displayName } = newNameSchema.validateSync(body);
    return { user: await updateUser(db, user.id, { display_name: displayName?.trim() ?? '' }) };
  });

  app.post('/account/email', async (request) => {
    const { email } = newEmailSchema.validateSync(request.body);
    const row = await requireProof(request);
    const change = (transaction) => updateUser(transaction, row.id, { email: emailKey(email) });
    return { user: await whileProved(row, row.password_hash, change) };
  });

  app.post('/account/password', async (request, reply) => {
    const { newPassword } = newPasswordSchema.validateSync(request.body);
    const row = await requireProof(request);
    await whileProved(row, await hashPassword(newPassword), (transaction) =>
      revokeTokens(transaction, row.id, { except: bearerToken(request) }),
    );
    return reply.code(204).send();
  });

  app.post('/account/recovery-codes', async (request) => {
    const row = await requireProof(request);
    const issue = (transaction) => issueRecoveryCodes(transaction, row.id);
    return { recoveryCodes: await whileProved(row, row.password_hash, issue) };
  });

  app.delete('/account', async (request, reply) => {
    const { id } = await requireProof(request);
    await closeAccount(db, id, now());
    await removeClosedAccount(db, id);
    return reply.code(204).send();
  });
}
