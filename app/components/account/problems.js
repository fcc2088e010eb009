import { errorCode } from '../../api/http';
import { PasskeyError } from '../../api/passkeys';
import { translate } from '../../ui';

/** Why a call about the account failed, in the student's language. */
export function describeProblem(error) {
  const code = error instanceof PasskeyError ? 'passkey_failed' : errorCode(error);
  const count = Math.ceil((error.response?.data?.error?.retryAfter ?? 60) / 60);
  const defaultValue = translate('account.problems.unknown');
  return translate(`account.problems.${code}`, { defaultValue, ...(code === 'rate_limited' && { count }) });
}
