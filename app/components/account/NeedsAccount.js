import memoize from 'lodash/memoize.js';
import { askToSignIn } from '../../api/session';
import { useIsGuest } from '../../stores/account';
import { Button, Empty, Screen, trySaving, useT } from '../../ui';

function NeedsAccount() {
  const t = useT();
  return (
    <Screen>
      <Empty icon="person-circle-outline" title={t('account.guest.needed')} message={t('account.guest.why')}>
        <Button label={t('account.guest.signIn')} onPress={() => trySaving(askToSignIn)} />
      </Empty>
    </Screen>
  );
}

/** The same screen, except that a guest is told that it needs an account. */
export const needingAccount = memoize(
  (AccountScreen) => (props) => (useIsGuest() ? <NeedsAccount /> : <AccountScreen {...props} />),
);
