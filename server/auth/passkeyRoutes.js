import { toInstant } from '#domain/dates.js';
import { ApiError, notFound } from '../errors.js';
import { PUBLIC } from './guard.js';
import { addPasskey, creationOptions, passkeyId, signInOptions } from './passkeys.js';
import { requireProof } from './proof.js';

const MOST_PASSKEYS = 20;

export async function passkeyRoutes(app) {
  const { config, db } = app;

  async function passkeysOf({ id }) {
    const rows = await db.selectFrom('passkeys').selectAll().where('user_id', '=', id).orderBy('created_at').execute();
    return rows.map((row) => ({
      id: row.id,
      createdAt: toInstant(row.created_at),
      usedAt: row.used_at && toInstant(row.used_at),
    }));
  }

  app.post('/auth/passkey-options', PUBLIC, signInOptions);

  app.get('/account/passkeys', async ({ user }) => ({ passkeys: await passkeysOf(user) }));

  app.post('/account/passkeys/options', async (request) => {
    await requireProof(request);
    const existing = await passkeysOf(request.user);
    if (existing.length >= MOST_PASSKEYS)
      throw new ApiError(409, 'too_many_passkeys', `An account holds at most ${MOST_PASSKEYS} passkeys.`);
    return creationOptions(request, existing);
  });

  app.post('/account/passkeys', async (request) => {
    if (!(await addPasskey(request))) throw new ApiError(400, 'wrong_passkey', 'That passkey was not accepted.');
    return { passkeys: await passkeysOf(request.user) };
  });

  app.delete('/account/passkeys', async ({ user, body }) => {
    const id = passkeyId.label('id').validateSync(body?.id);
    await db.deleteFrom('passkeys').where('user_id', '=', user.id).where('id', '=', id).execute();
    return { passkeys: await passkeysOf(user) };
  });

  // A phone lets an app use a domain's passkeys only when these files name that app.
  app.get('/.well-known/apple-app-site-association', PUBLIC, async () => {
    if (!config.iosAppId) throw notFound();
    return { webcredentials: { apps: [config.iosAppId] } };
  });

  app.get('/.well-known/assetlinks.json', PUBLIC, async () => {
    if (!config.androidAppId) throw notFound();
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: config.androidAppId,
          sha256_cert_fingerprints: config.androidFingerprints,
        },
      },
    ];
  });
}
