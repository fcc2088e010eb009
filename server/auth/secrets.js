import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// The library's defaults are OWASP's: argon2id, 19 MiB, 2 passes. NFKC makes a password match from any keyboard.
export const hashPassword = (password) => hash(password.normalize('NFKC'));
export const isPassword = (passwordHash, password) => verify(passwordHash, password.normalize('NFKC'));

export const newToken = () => randomBytes(32).toString('base64url');

/** For long random secrets, which need no slow hash. */
export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');
