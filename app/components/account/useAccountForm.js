import { useState } from 'react';
import { errorCode } from '../../api/http';
import { askForPasskey } from '../../api/passkeys';
import { useForm } from '../../ui';
import { describeProblem } from './problems';

const FIELD_AT_FAULT = { email_taken: 'email', wrong_password: 'password', wrong_code: 'code' };

/**
 * A form that `send`s its values to the server. A refusal shows beside its field, or else as `problem`.
 * `sendPasskey` sends `{passkey}` in place of the values. There is no draft, so no password is ever stored.
 */
export function useAccountForm({ initialValues, schema, send }) {
  const [problem, setProblem] = useState(null);
  const [prompting, setPrompting] = useState(false);
  const form = useForm({ initialValues, schema, onSubmit: (values) => attempt(() => send(values)) });

  async function attempt(work) {
    setProblem(null);
    try {
      await work();
    } catch (error) {
      const field = FIELD_AT_FAULT[errorCode(error)];
      if (field) form.setFieldError(field, describeProblem(error));
      else setProblem(describeProblem(error));
    }
  }

  async function sendPasskey() {
    setPrompting(true);
    await attempt(async () => {
      const passkey = await askForPasskey();
      if (passkey) await send({ passkey });
    });
    setPrompting(false);
  }

  return { ...form, problem, prompting, sendPasskey };
}
