import { object, string } from 'yup';
import { CHALLENGE_LIFE_MS, keepChallenge, spendChallenge } from './challenges.js';

// Loaded on first use: many servers never see a passkey.
const webAuthn = () => import('@simplewebauthn/server');

export const passkeyId = string()
  .strict()
  .required()
  .matches(/^[\w-]{1,1400}$/, '${path} must be base64url');
const answerSchema = object({ passkey: object({ id: passkeyId }).required() }).strict();

/** A passkey belongs to the host name that the caller used. Android names the app by its signing certificate. */
function expectations({ server, host, hostname }) {
  const apps = server.config.androidFingerprints.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  const pages = [`https://${host}`, ...(hostname === 'localhost' ? [`http://${host}`] : [])];
  return { expectedRPID: hostname, expectedOrigin: [...pages, ...apps] };
}

/** The library throws for every kind of bad answer, so the database is asked outside it, where a fault still shows. */
async function check(request, verifier, options, userId) {
  let challenge;
  const expectedChallenge = (signed) => Boolean((challenge = signed));
  const verify = (await webAuthn())[verifier];
  const result = await verify({ ...expectations(request), expectedChallenge, ...options }).catch(() => null);
  const isLive =
    result?.verified && /^[\w-]+$/.test(challenge) && (await spendChallenge(request.server, String(challenge), userId));
  return isLive ? result : null;
}

export async function signInOptions({ server, hostname }) {
  const { generateAuthenticationOptions } = await webAuthn();
  const options = await generateAuthenticationOptions({
    rpID: hostname,
    userVerification: 'required',
    timeout: CHALLENGE_LIFE_MS,
  });
  await keepChallenge(server, options.challenge);
  return options;
}

/** The id of the user whose passkey signed a live challenge, or null. */
export async function findPasskeyOwner(request, response) {
  const { db, now } = request.server;
  answerSchema.validateSync({ passkey: response });
  const row = await db.selectFrom('passkeys').selectAll().where('id', '=', response.id).executeTakeFirst();
  if (!row) return null;

  const credential = { id: row.id, counter: row.counter, publicKey: Buffer.from(row.public_key, 'base64url') };
  const result = await check(request, 'verifyAuthenticationResponse', { response, credential });
  if (!result) return null;
  const used = { counter: result.authenticationInfo.newCounter, used_at: now() };
  await db.updateTable('passkeys').set(used).where('id', '=', row.id).execute();
  return row.user_id;
}

export async function creationOptions({ server, hostname, user }, existing) {
  const { generateRegistrationOptions } = await webAuthn();
  const options = await generateRegistrationOptions({
    rpName: 'Reading Timer',
    rpID: hostname,
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.displayName || user.email,
    excludeCredentials: existing.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    timeout: CHALLENGE_LIFE_MS,
  });
  await keepChallenge(server, options.challenge, user.id);
  return options;
}

/** Stores the passkey that answered `creationOptions`, and says whether it was accepted. */
export async function addPasskey(request) {
  const { server, user, body } = request;
  const { passkey: response } = answerSchema.required().validateSync(body);
  const result = await check(request, 'verifyRegistrationResponse', { response }, user.id);
  if (result?.registrationInfo.credential.id !== response.id) return false;

  const { id, counter, publicKey } = result.registrationInfo.credential;
  const { numInsertedOrUpdatedRows } = await server.db
    .insertInto('passkeys')
    .values({
      id,
      user_id: user.id,
      counter,
      public_key: Buffer.from(publicKey).toString('base64url'),
      created_at: server.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}
