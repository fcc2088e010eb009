import { recordsToOffer } from '../../api/auth';
import { countUnsent, hasUnsavedWork, removeFromDevice } from '../../api/keptRecords';
import { findLocalAccount, GUEST_KEY, localAccounts, useAccountKey } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import {
  Button,
  confirm,
  go,
  IconButton,
  Row,
  Section,
  Sheet,
  Stack,
  Text,
  translate,
  trySaving,
  useT,
} from '../../ui';

/** The other accounts whose records are on this device. On Sign in, a guest's have a button of their own. */
export function useKeptAccounts() {
  const current = useAccountKey() ?? GUEST_KEY;
  return useDeviceValue(localAccounts).filter(({ key }) => key !== current);
}

export const nameOfKept = ({ email }) => email ?? translate('account.guest.title');

/** What would be lost if an account's records left this device. */
export const describeUnsent = (count, hasUnsaved) =>
  [
    count ? translate('account.unsent.changes', { count }) : translate('account.unsent.none'),
    hasUnsaved && translate('account.unsent.drafts'),
  ]
    .filter(Boolean)
    .join('\n');

async function askToRemove({ key, email }) {
  const message =
    key === GUEST_KEY
      ? translate('account.guest.removeMessage')
      : `${describeUnsent(await countUnsent(key), hasUnsavedWork(key))}\n${translate('account.local.removeMessage', { email })}`;
  const sure = await confirm({
    title: translate('account.local.removeTitle'),
    message,
    action: translate('account.remove'),
    destructive: true,
  });
  if (sure) await removeFromDevice(key);
}

/** A row for each, which opens the screen at `link`. */
export function KeptAccounts({ link, title }) {
  const t = useT();
  const accounts = useKeptAccounts();
  if (accounts.length === 0) return null;

  return (
    <Section title={title} note={t('account.local.note')}>
      {accounts.map((each) => (
        <Row
          key={each.key}
          title={nameOfKept(each)}
          to={`${link}?of=${each.key}`}
          aside={
            <IconButton
              icon="trash-outline"
              tone="error"
              label={t('account.local.remove', { email: nameOfKept(each) })}
              onPress={() => trySaving(() => askToRemove(each))}
            />
          }
        />
      ))}
    </Section>
  );
}

/** Asks once, after a sign-in, about kept records that are probably this student's. */
export function KeptRecordsOffer() {
  const t = useT();
  const kept = findLocalAccount(useDeviceValue(recordsToOffer));
  if (!kept) return null;

  const close = () => trySaving(() => recordsToOffer.set(null));
  function open() {
    close();
    go(`/settings/kept-records?of=${kept.key}`);
  }

  return (
    <Sheet title={t('account.local.offer.title')} onClose={close}>
      <Text center variant="callout" tone="secondary">
        {t(kept.email ? 'account.local.offer.earlier' : 'account.local.offer.guest', { email: kept.email })}
      </Text>
      <Stack gap={8}>
        <Button label={t('account.proof.action')} onPress={open} />
        <Button kind="outlined" label={t('account.local.offer.later')} onPress={close} />
      </Stack>
    </Sheet>
  );
}
