import { useState } from 'react';
import { removeFromDevice } from '../../api/keptRecords';
import { askToSignIn, endSession } from '../../api/session';
import { GUEST_KEY, useUser } from '../../stores/account';
import { confirm, Row, Section, trySaving, useT } from '../../ui';
import { useKeptAccounts } from './KeptAccounts';
import { SignOutSheet } from './SignOutSheet';

/** Who is using the app, at the top of Settings. */
export function ProfileSection() {
  const t = useT();
  const user = useUser();
  if (!user) {
    return (
      <Section note={t('account.guest.why')}>
        <Row icon="person-circle-outline" title={t('account.guest.title')} detail={t('account.guest.onlyHere')} />
        <Row
          icon="log-in-outline"
          tone="primary"
          title={t('account.guest.signIn')}
          onPress={() => trySaving(askToSignIn)}
        />
      </Section>
    );
  }

  const { displayName, email, tier = 'free' } = user;
  return (
    <Section>
      <Row
        icon="person-circle-outline"
        title={displayName || email}
        detail={displayName && email}
        to="/settings/profile"
      />
      <Row
        icon="star-outline"
        title={t('settings.subscription')}
        value={t(`settings.tiers.${tier}`)}
        to="/settings/subscription"
      />
    </Section>
  );
}

function GuestSection() {
  const t = useT();

  async function remove() {
    const sure = await confirm({
      title: t('account.local.removeTitle'),
      message: t('account.guest.removeMessage'),
      action: t('account.remove'),
      destructive: true,
    });
    if (sure) await trySaving(() => endSession().then(() => removeFromDevice(GUEST_KEY)));
  }

  return (
    <Section>
      <Row icon="trash-outline" tone="error" title={t('account.guest.remove')} onPress={remove} />
    </Section>
  );
}

/** The account's rows, at the foot of Settings. */
export function AccountSection() {
  const t = useT();
  const user = useUser();
  const hasKept = useKeptAccounts().length > 0;
  const [leaving, setLeaving] = useState(false);
  if (!user) return <GuestSection />;

  return (
    <>
      <Section title={t('account.title')}>
        <Row icon="ellipsis-horizontal-circle-outline" title={t('account.password')} to="/settings/password" />
        <Row icon="key-outline" title={t('account.passkeys.title')} to="/settings/passkeys" />
        <Row icon="help-buoy-outline" title={t('account.codes.title')} to="/settings/recovery-codes" />
        <Row icon="phone-portrait-outline" title={t('account.devices.title')} to="/settings/devices" />
        {hasKept && <Row icon="archive-outline" title={t('account.local.title')} to="/settings/kept-records" />}
        <Row
          icon="log-out-outline"
          tone="primary"
          title={t('account.signOut.action')}
          onPress={() => setLeaving(true)}
        />
        <Row icon="trash-outline" tone="error" title={t('account.delete.title')} to="/settings/delete-account" />
      </Section>
      {leaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </>
  );
}
