import { Button, ButtonRow } from './Button';
import { useT } from './i18n';
import { confirm } from './messages';
import { Text } from './Text';

/** Save for a `useForm`, and Discard, which asks first. With no `question` Discard shows only once there is a draft. */
export function FormFooter({ form, question, onDiscard }) {
  const t = useT();
  // The field at fault may be out of sight.
  const refused = Object.keys(form.errors).length > 0;

  async function discard() {
    const asked = question ?? { title: t('common.discardChanges') };
    if (!(await confirm({ ...asked, action: t('common.discard'), destructive: true }))) return;
    form.discard();
    onDiscard();
  }

  return (
    <>
      {refused && (
        <Text center variant="footnote" tone="error">
          {t('errors.checkForm')}
        </Text>
      )}
      <ButtonRow inline>
        {Boolean(question || form.edited) && <Button kind="outlined" label={t('common.discard')} onPress={discard} />}
        <Button label={t('common.save')} onPress={form.submit} />
      </ButtonRow>
    </>
  );
}
