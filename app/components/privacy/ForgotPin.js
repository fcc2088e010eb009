import { object, string } from 'yup';
import { verifyPassword } from '../../api/auth';
import { errorCode } from '../../api/http';
import { setPin } from '../../stores/pin';
import { Button, ButtonRow, Field, Sheet, Text, toast, useForm, useT } from '../../ui';

const schema = object({ password: string().required() });

async function refusalOf(password) {
  try {
    return (await verifyPassword(password)) ? null : 'wrong_password';
  } catch (error) {
    return errorCode(error);
  }
}

/** The account's password takes the PIN away. Only the server can check it, so this needs a connection. */
export function ForgotPin({ onClose }) {
  const t = useT();
  const form = useForm({
    initialValues: { password: '' },
    schema,
    async onSubmit({ password }, { setFieldError }) {
      const refusal = await refusalOf(password);
      if (refusal) {
        const defaultValue = t('privacy.forgot.refused.offline');
        return setFieldError('password', t(`privacy.forgot.refused.${refusal}`, { defaultValue }));
      }
      await setPin(null);
      toast(t('privacy.forgot.done'));
    },
  });

  return (
    <Sheet title={t('privacy.forgot.title')} onClose={onClose}>
      <Text variant="callout" tone="secondary">
        {t('privacy.forgot.message')}
      </Text>
      <Field
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        label={t('privacy.forgot.password')}
        onSubmit={form.submit}
        {...form.field('password')}
      />
      <ButtonRow>
        <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('privacy.remove')} busy={form.isSubmitting} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}
