import { startAsGuest } from '../../api/session';
import { account, GUEST_KEY, localAccounts } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { Button, Section, SwitchRow, trySaving, useT } from '../../ui';

const useHasGuest = () => useDeviceValue(localAccounts, (all) => all.some(({ key }) => key === GUEST_KEY));

export function GuestButton() {
  const t = useT();
  const label = t(useHasGuest() ? 'account.guest.continue' : 'account.guest.start');
  return <Button kind="outlined" label={label} onPress={() => trySaving(startAsGuest)} />;
}

/** On a shared device, what was made without an account may be someone else's. */
export function TakeAlongSwitch() {
  const t = useT();
  const leaves = useDeviceValue(account, ({ leavesGuestRecords }) => leavesGuestRecords);
  if (!useHasGuest()) return null;
  return (
    <Section>
      <SwitchRow
        title={t('account.guest.takeAlong')}
        detail={t('account.guest.takeAlongDetail')}
        value={!leaves}
        onChange={(takes) => trySaving(() => account.merge({ leavesGuestRecords: !takes }))}
      />
    </Section>
  );
}
