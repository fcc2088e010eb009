import { NAME_MAX, signUpSchema } from '#domain/accounts.js';
import { useState } from 'react';
import { enterAccount, signUp } from '../../api/auth';
import { Field, Screen, Text, trySaving, useT } from '../../ui';
import { EmailField, PasswordField, Submit } from './fields';
import { TakeAlongSwitch } from './Guest';
import { RecoveryCodes } from './RecoveryCodes';
import { useAccountForm } from './useAccountForm';

export function SignUpScreen() {
  const t = useT();
  const [created, setCreated] = useState(null);
  const form = useAccountForm({
    initialValues: { displayName: '', email: '', password: '' },
    schema: signUpSchema,
    send: async (values) => setCreated(await signUp(values)),
  });

  if (created) {
    const enter = () => trySaving(() => enterAccount(created, form.values.password));
    return <RecoveryCodes codes={created.recoveryCodes} email={created.user.email} onDone={enter} />;
  }

  return (
    <Screen footer={<Submit form={form} label={t('account.signUp.action')} />}>
      <Text variant="callout" tone="secondary">
        {t('account.signUp.intro')}
      </Text>
      <Field {...form.field('displayName')} label={t('account.signUp.name')} limit={NAME_MAX} autoComplete="nickname" />
      <EmailField {...form.field('email')} />
      <PasswordField {...form.field('password')} isNew enterKeyHint="go" onSubmit={form.submit} />
      <TakeAlongSwitch />
    </Screen>
  );
}
