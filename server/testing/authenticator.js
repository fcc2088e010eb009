import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data) => createHash('sha256').update(data).digest();
const encoded = (bytes) => Buffer.from(bytes).toString('base64url');
const [PRESENT, VERIFIED, NEW_CREDENTIAL] = [0x01, 0x04, 0x40];

/** One ES256 passkey in software, which answers the server's options as WebAuthn lays down. */
export function createAuthenticator(origin = 'https://study.example') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const identity = { id: encoded(rawId), rawId: encoded(rawId), type: 'public-key', clientExtensionResults: {} };
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    id: identity.id,

    create({ challenge, rp }) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coseKey = new Map()
        .set(1, 2)
        .set(3, -7)
        .set(-1, 1)
        .set(-2, Buffer.from(x, 'base64url'))
        .set(-3, Buffer.from(y, 'base64url'));
      const authData = Buffer.concat([
        header(rp.id, PRESENT | VERIFIED | NEW_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const clientDataJSON = encoded(JSON.stringify({ type: 'webauthn.create', challenge, origin }));
      return { ...identity, response: { clientDataJSON, attestationObject: encoded(isoCBOR.encode(attestation)) } };
    },

    get({ challenge, rpId }, { from = origin, verified = true } = {}) {
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin: from });
      const authData = header(rpId, verified ? PRESENT | VERIFIED : PRESENT);
      const signature = encoded(sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey));
      return {
        ...identity,
        response: { clientDataJSON: encoded(clientData), authenticatorData: encoded(authData), signature },
      };
    },
  };
}
