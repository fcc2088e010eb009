import { recoverSchema } from '#domain/accounts.js';
import { recover } from '../../api/auth';
import { Field, Screen, Text, useT } from '../../ui';
import { EmailField, PasswordField, Submit, VERBATIM } from './fields';
import { useAccountForm } from './useAccountForm';

export function RecoverScreen() {
  const t = useT();
  const form = useAccountForm({
    initialValues: { email: '', code: '', newPassword: '' },
    schema: recoverSchema,
    send: recover,
  });

  return (
    <Screen footer={<Submit form={form} label={t('account.recover.action')} />}>
      <Text variant="callout" tone="secondary">
        {t('account.recover.intro')}
      </Text>
      <EmailField {...form.field('email')} />
      <Field
        {...form.field('code')}
        {...VERBATIM}
        label={t('account.recover.code')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <PasswordField {...form.field('newPassword')} isNew label={t('account.newPassword')} onSubmit={form.submit} />
    </Screen>
  );
}
