import axios from 'axios';
import { defaultServerUrl } from '../device/server';
import { readToken } from '../device/token';
import { account, currentAccountKey } from '../stores/account';
import { currentLanguage } from '../stores/language';
import { endSession } from './session';

/**
 * The API, as the account that is signed in. A call that carries one account's data can pass `{accountKey}`, and is
 * then never sent with another account's token.
 */
export const http = axios.create({ timeout: 30_000, transitional: { clarifyTimeoutError: true } });

export const serverUrl = () => account.get().serverUrl ?? defaultServerUrl;

function bearerOf(key) {
  const token = key && readToken(key);
  return token ? `Bearer ${token}` : undefined;
}

http.interceptors.request.use(
  (request) => {
    const key = currentAccountKey();
    if ((request.accountKey ?? key) !== key) request.signal = abortedSignal();
    request.baseURL ??= serverUrl();
    request.headers.set({ Authorization: bearerOf(key), 'Accept-Language': currentLanguage() });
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

/** The API's own code, or `offline`, `timeout`, `canceled`, `unavailable` (a proxy answered) or `unknown`. */
export function errorCode(error) {
  if (axios.isCancel(error)) return 'canceled';
  if (!axios.isAxiosError(error)) return 'unknown';
  if (error.response) return error.response.data?.error?.code ?? 'unavailable';
  return error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
}
