import { object, string } from 'yup';
import { text } from './records/fields.js';
import { textLength } from './text.js';

export const PASSWORD_MIN = 8;
export const NAME_MAX = 50;
export const TOKEN_IDLE_DAYS = 90;

// Some accounts were made with an email that has a typo in it, and must still sign in. Only a new one has to be right.
const ANY_EMAIL = /^[^\s@\p{C}]+@[^\s@\p{C}]+$/u;
const RIGHT_EMAIL = /^[^\s@\p{C},;:<>()[\]\\"、。]+@([\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

/** Two emails are the same when their keys match. NFKC takes the full-width letters of a Japanese keyboard. */
export const emailKey = (email) => email.normalize('NFKC').trim().toLowerCase();

/** A recovery code as it is compared: case, width, spaces and hyphens make no difference. */
export const recoveryCodeKey = (code) =>
  code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

const SERVER = /^(https?:\/\/)?([a-z\d]([a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(:\d{1,5})?\/*$/;
const LOCAL_HOST = /^([\d.]+|\[.*|[^.]+|.*\.local)$/;

/**
 * A typed server address in its one spelling, or null. With no scheme, a domain gets https, and an address on the
 * local network, which cannot have a certificate, gets http.
 */
export function serverOrigin(address) {
  const [, scheme, host, , port = ''] = SERVER.exec(address.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (!host) return null;
  return `${scheme ?? (LOCAL_HOST.test(host) ? 'http://' : 'https://')}${host}${port}`;
}

export const isOnLocalNetwork = (origin) => LOCAL_HOST.test(SERVER.exec(origin)?.[2] ?? '');

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const filled = (max) => text(max).required('${path} is required');

const emailLike = (pattern) =>
  filled(254).test('email', '${path} must be an email address', (value) => !value || pattern.test(emailKey(value)));

const email = emailLike(ANY_EMAIL);
const newEmail = emailLike(RIGHT_EMAIL);

const name = text(NAME_MAX)
  .nullable()
  .matches(/^\P{Cc}*$/u, { name: 'oneLine', message: '${path} must be one line of text' });

const password = filled(256);

const newPassword = password.test({
  name: 'tooShort',
  message: '${path} must be at least ${min} characters',
  params: { min: PASSWORD_MIN },
  test: (value) => !value || textLength(value) >= PASSWORD_MIN,
});

const form = (fields) => object(fields).strict().required('The request needs a JSON body');

export const signInSchema = form({ email, password });

export const signUpSchema = form({
  email: newEmail,
  password: newPassword,
  displayName: name,
  timeZone: string()
    .nullable()
    .test('timeZone', '${path} must be a time zone such as Asia/Tokyo', (value) => !value || isTimeZone(value)),
});

export const recoverSchema = form({ email, code: filled(64), newPassword });

export const passwordSchema = form({ password });

export const newPasswordSchema = form({ newPassword });

export const changePasswordSchema = form({ password, newPassword });

export const newEmailSchema = form({ email: newEmail });

export const newNameSchema = form({ displayName: name.defined() });

export const profileSchema = form({ displayName: name, email: newEmail });

export const deviceNameSchema = form({ deviceName: name });

export const idSchema = form({ id: filled(64).matches(/^[\w-]+$/, '${path} must be an id') });

export const serverSchema = form({
  address: filled(200).test(
    'address',
    '${path} must be a web address',
    (value) => !value || Boolean(serverOrigin(value)),
  ),
});
