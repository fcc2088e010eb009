import { randomUUID } from 'node:crypto';
import { emailKey, signInSchema, signUpSchema } from '#domain/accounts.js';
import { ApiError } from '../errors.js';
import { PUBLIC } from './guard.js';
import { hashPassword, isPassword } from './secrets.js';
import { issueToken } from './tokens.js';
import { findUserRow, toUser } from './users.js';

export async function authRoutes(app) {
  const { db, now } = app;

  app.post('/auth/signup', PUBLIC, async (request) => {
    const { email, password, displayName, timeZone } = signUpSchema.validateSync(request.body);
    const row = await db
      .insertInto('users')
      .values({
        id: randomUUID(),
        email: emailKey(email),
        password_hash: await hashPassword(password),
        display_name: displayName?.trim() ?? '',
        time_zone: timeZone || 'UTC',
        created_at: now(),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) throw new ApiError(409, 'email_taken', 'That email already has an account.');
    return { token: await issueToken(db, row.id, now()), user: toUser(row) };
  });

  app.post('/auth/signin', PUBLIC, async (request) => {
    const { email, password } = signInSchema.validateSync(request.body);
    const row = await findUserRow(db, email);
    if (!row || !(await isPassword(row.password_hash, password)))
      throw new ApiError(401, 'wrong_credentials', 'That email and password do not match.');
    return { token: await issueToken(db, row.id, now()), user: toUser(row) };
  });
}
