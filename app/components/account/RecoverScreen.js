import { recoverSchema } from '#domain/accounts.js';
import { recover } from '../../api/auth';
import { Button, Field, Screen, Text, useT } from '../../ui';
import { EmailField, PasswordField, Problem, VERBATIM } from './fields';
import { useAccountForm } from './useAccountForm';

export function RecoverScreen() {
  const t = useT();
  const form = useAccountForm({
    initialValues: { email: '', code: '', newPassword: '' },
    schema: recoverSchema,
    send: recover,
  });

  return (
    <Screen footer={<Button label={t('account.recover.action')} busy={form.isSubmitting} onPress={form.submit} />}>
      <Text variant="callout" tone="secondary">
        {t('account.recover.intro')}
      </Text>
      <Problem form={form} />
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
