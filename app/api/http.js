import axios, { AxiosError } from 'axios';
import { defaultServerUrl } from '../device/server';
import { readToken } from '../device/token';
import { account, currentAccountKey, GUEST_KEY } from '../stores/account';
import { currentLanguage } from '../stores/language';
import { endSession } from './session';

/**
 * The API, as the account that is signed in. A call that carries one account's data can pass `{accountKey}`, and is
 * then never sent with another account's token. One that is not the open account's passes its own `{token}`, or null.
 * A guest's calls are never sent.
 */
export const http = axios.create({ timeout: 30_000, transitional: { clarifyTimeoutError: true } });

export const serverUrl = () => account.get().serverUrl ?? defaultServerUrl;

const bearer = (token) => (token ? `Bearer ${token}` : undefined);
const bearerOf = (key) => bearer(key && readToken(key));

const refuseGuest = () => Promise.reject(new AxiosError('This needs an account.', 'no_account'));

http.interceptors.request.use(
  (request) => {
    const key = currentAccountKey();
    if ((request.accountKey ?? key) !== key) request.signal = abortedSignal();
    request.baseURL ??= serverUrl();
    request.headers.set('Accept-Language', currentLanguage());
    if (request.token !== undefined) {
      request.headers.set('Authorization', bearer(request.token));
      return request;
    }
    if (key === GUEST_KEY) request.adapter = refuseGuest;
    request.headers.set('Authorization', bearerOf(key));
    return Object.assign(request, { accountKey: key });
  },
  undefined,
  // The token is picked as the call is made, before the account can change.
  { synchronous: true },
);

function abortedSignal() {
  const controller = new AbortController();
  controller.abort();
  return controller.signal;
}

/** A late refusal of an earlier token must not end the session that replaced it. */
const usedCurrentToken = ({ accountKey, headers }) =>
  accountKey && accountKey === currentAccountKey() && headers.get('Authorization') === bearerOf(accountKey);

http.interceptors.response.use(undefined, async (error) => {
  if (errorCode(error) === 'unauthorized' && usedCurrentToken(error.config)) await endSession({ refused: true });
  throw error;
});

/** The API's own code, or `offline`, `timeout`, `canceled`, `no_account`, `unavailable` (a proxy answered) or `unknown`. */
export function errorCode(error) {
  if (axios.isCancel(error)) return 'canceled';
  if (!axios.isAxiosError(error)) return 'unknown';
  if (error.response) return error.response.data?.error?.code ?? 'unavailable';
  return { ETIMEDOUT: 'timeout', no_account: 'no_account' }[error.code] ?? 'offline';
}
