import { changePasswordSchema } from '#domain/accounts.js';
import { changePassword } from '../../api/profile';
import { goBack, Screen, Text, toast, useT } from '../../ui';
import { PasswordField, Submit } from './fields';
import { useAccountForm } from './useAccountForm';

export function PasswordScreen() {
  const t = useT();
  const form = useAccountForm({
    initialValues: { password: '', newPassword: '' },
    schema: changePasswordSchema,
    async send(passwords) {
      await changePassword(passwords);
      toast(t('account.change.done'));
      goBack();
    },
  });

  return (
    <Screen footer={<Submit form={form} label={t('account.change.action')} />}>
      <PasswordField {...form.field('password')} label={t('account.change.current')} />
      <PasswordField {...form.field('newPassword')} isNew label={t('account.newPassword')} onSubmit={form.submit} />
      <Text variant="callout" tone="secondary">
        {t('account.change.note')}
      </Text>
    </Screen>
  );
}
