import { emailKey, NAME_MAX, profileSchema } from '#domain/accounts.js';
import { useState } from 'react';
import { errorCode } from '../../api/http';
import { changeEmail, changeName } from '../../api/profile';
import { useUser } from '../../stores/account';
import { Field, goBack, Screen, toast, useT } from '../../ui';
import { EmailField, Submit } from './fields';
import { ProofSheet } from './ProofSheet';
import { useAccountForm } from './useAccountForm';

export function ProfileScreen() {
  const t = useT();
  const { displayName = '', email } = useUser() ?? {};
  const [newEmail, setNewEmail] = useState(null);

  function finish() {
    toast(t('account.profile.saved'));
    goBack();
  }

  const form = useAccountForm({
    initialValues: { displayName, email },
    schema: profileSchema,
    async send(values) {
      if (values.displayName !== displayName) await changeName(values.displayName);
      if (emailKey(values.email) === email) finish();
      else setNewEmail(values.email);
    },
  });

  async function sendEmail(proof) {
    try {
      await changeEmail(newEmail, proof);
      finish();
    } catch (error) {
      if (errorCode(error) !== 'email_taken') throw error;
      form.setFieldError('email', t('account.profile.taken'));
    }
    setNewEmail(null);
  }

  return (
    <Screen footer={<Submit form={form} label={t('common.save')} />}>
      <Field {...form.field('displayName')} label={t('account.signUp.name')} limit={NAME_MAX} autoComplete="nickname" />
      <EmailField {...form.field('email')} hint={t('account.profile.emailHint')} onSubmit={form.submit} />
      {newEmail && <ProofSheet send={sendEmail} onClose={() => setNewEmail(null)} />}
    </Screen>
  );
}
