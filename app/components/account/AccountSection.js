import { signOut } from '../../api/auth';
import { confirm, Row, Section, trySaving, useT } from '../../ui';

/** The account's rows in Settings. */
export function AccountSection() {
  const t = useT();

  async function leave() {
    const sure = await confirm({
      title: t('account.signOut.question'),
      message: t('account.signOut.message'),
      action: t('account.signOut.action'),
    });
    if (sure) await trySaving(signOut);
  }

  return (
    <Section title={t('account.title')}>
      <Row icon="ellipsis-horizontal-circle-outline" title={t('account.password')} to="/settings/password" />
      <Row icon="key-outline" title={t('account.passkeys.title')} to="/settings/passkeys" />
      <Row icon="help-buoy-outline" title={t('account.codes.title')} to="/settings/recovery-codes" />
      <Row icon="log-out-outline" tone="primary" title={t('account.signOut.action')} onPress={leave} />
      <Row icon="trash-outline" tone="error" title={t('account.delete.title')} to="/settings/delete-account" />
    </Section>
  );
}
