import { removeFromDevice } from '../../api/erase';
import { localAccounts } from '../../api/session';
import { useDeviceValue } from '../../stores/deviceValues';
import { confirm, IconButton, Row, Section, trySaving, useT } from '../../ui';

/** The signed-out accounts whose records are still on this device. */
export function LocalAccounts() {
  const t = useT();
  const accounts = useDeviceValue(localAccounts);
  if (accounts.length === 0) return null;

  async function remove({ key, email }) {
    const sure = await confirm({
      title: t('account.local.removeTitle'),
      message: t('account.local.removeMessage', { email }),
      action: t('account.remove'),
      destructive: true,
    });
    if (sure) await trySaving(() => removeFromDevice(key));
  }

  return (
    <Section title={t('account.local.title')} note={t('account.local.note')}>
      {accounts.map((each) => (
        <Row
          key={each.key}
          title={each.email}
          aside={
            <IconButton
              icon="trash-outline"
              tone="error"
              label={t('account.local.remove', { email: each.email })}
              onPress={() => remove(each)}
            />
          }
        />
      ))}
    </Section>
  );
}
