import { passwordSchema } from '#domain/accounts.js';
import { listPasskeys, passkeysWork } from '../../api/passkeys';
import { Button, Sheet, Stack, useT } from '../../ui';
import { PasswordField, Submit } from './fields';
import { useFetched } from './problems';
import { useAccountForm } from './useAccountForm';

/** Asks for the password or a passkey, and hands it to `send` as `{password}` or `{passkey}`. */
export function ProofSheet({ title, action, destructive, send, onClose }) {
  const t = useT();
  const hasPasskey = useFetched('passkeys', listPasskeys).data?.length > 0 && passkeysWork();
  const form = useAccountForm({ initialValues: { password: '' }, schema: passwordSchema, send });

  return (
    <Sheet title={title ?? t('account.proof.title')} onClose={onClose}>
      <PasswordField {...form.field('password')} autoFocus onSubmit={form.submit} />
      <Stack gap={8}>
        <Submit form={form} label={action ?? t('account.proof.action')} destructive={destructive} />
        {hasPasskey && (
          <Button
            kind="outlined"
            icon="key-outline"
            label={t('account.usePasskey')}
            destructive={destructive}
            busy={form.prompting}
            onPress={form.sendPasskey}
          />
        )}
        <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
