import { newPasswordSchema } from '#domain/accounts.js';
import { withUserLock } from '../quota/lock.js';
import { bearerToken } from './guard.js';
import { requireProof, wrongPassword } from './proof.js';
import { countRecoveryCodes, issueRecoveryCodes } from './recoveryCodes.js';
import { hashPassword } from './secrets.js';
import { revokeTokens } from './tokens.js';
import { swapPasswordHash } from './users.js';

export async function accountRoutes(app) {
  const { db } = app;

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
    // Every other table's rows go with this one. Without the lock that writers take first, it could deadlock with one.
    await withUserLock(db, id, (transaction) => transaction.deleteFrom('users').where('id', '=', id).execute());
    return reply.code(204).send();
  });
}
