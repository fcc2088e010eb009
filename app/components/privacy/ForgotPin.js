import { object, string } from 'yup';
import { verifyPassword } from '../../api/profile';
import { errorCode } from '../../api/http';
import { isDeviceOwner } from '../../device/biometrics';
import { useIsGuest } from '../../stores/account';
import { setPin } from '../../stores/pin';
import { Button, ButtonRow, Field, Sheet, Text, toast, trySaving, useForm, useT } from '../../ui';
import { useOwnerChecks } from './useOwnerChecks';

const schema = object({ password: string().required() });

async function refusalOf(password) {
  try {
    return (await verifyPassword(password)) ? null : 'wrong_password';
  } catch (error) {
    return errorCode(error);
  }
}

/** The account's password takes the PIN away. Only the server can check it, so this needs a connection. */
function ByPassword({ onClose }) {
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
    <>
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
    </>
  );
}

/** A guest has no password, so the phone's own lock stands in for it. */
function ByScreenLock({ onClose }) {
  const t = useT();
  const { screenLock } = useOwnerChecks();

  async function remove() {
    if (!(await isDeviceOwner({ prompt: t('privacy.remove'), cancel: t('common.cancel'), orPasscode: true }))) return;
    await setPin(null);
    toast(t('privacy.forgot.done'));
  }

  return (
    <>
      <Text variant="callout" tone="secondary">
        {t(`privacy.ifForgotten.${screenLock ? 'screenLock' : 'nothing'}`)}
      </Text>
      <ButtonRow>
        <Button kind="outlined" label={t('common.close')} onPress={onClose} />
        {screenLock && <Button label={t('privacy.remove')} onPress={() => trySaving(remove)} />}
      </ButtonRow>
    </>
  );
}

export function ForgotPin({ onClose }) {
  const t = useT();
  return (
    <Sheet title={t('privacy.forgot.title')} onClose={onClose}>
      {useIsGuest() ? <ByScreenLock onClose={onClose} /> : <ByPassword onClose={onClose} />}
    </Sheet>
  );
}
