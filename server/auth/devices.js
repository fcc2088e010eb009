import Bowser from 'bowser';
import { deviceNameSchema, idSchema } from '#domain/accounts.js';
import { toInstant } from '#domain/dates.js';
import { bearerToken } from './guard.js';
import { digest } from './secrets.js';
import { liveTokens, revokeTokenByHash } from './tokens.js';

/** A phone sends its name as it signs in. A browser is named after itself and its system: "Firefox, Windows". */
export function deviceNameOf({ body, headers }) {
  const { deviceName } = deviceNameSchema.validateSync(body);
  if (deviceName) return deviceName;
  const { browser, os } = Bowser.parse(headers['user-agent']?.slice(0, 300) || 'unknown');
  return browser.name && os.name ? `${browser.name}, ${os.name}` : null;
}

/** Hashed again, so that what the database holds of a token never leaves it. */
const idOf = (token) => digest(token.hash);

/** A device, here, is one sign-in: one token. */
export async function deviceRoutes(app) {
  const { db, now } = app;

  async function listDevices(request) {
    const ownHash = digest(bearerToken(request));
    const tokens = await liveTokens(db, request.user.id, now());
    const devices = tokens.map((token) => ({
      id: idOf(token),
      name: token.device_name,
      createdAt: toInstant(token.created_at),
      usedAt: toInstant(token.used_at),
      current: token.hash === ownHash,
    }));
    return { devices };
  }

  app.get('/account/devices', listDevices);

  app.delete('/account/devices', async (request) => {
    const { id } = idSchema.validateSync(request.body);
    const token = (await liveTokens(db, request.user.id, now())).find((each) => idOf(each) === id);
    if (token) await revokeTokenByHash(db, token.hash);
    return listDevices(request);
  });
}
