import { dayOf } from '#domain/dates.js';
import { useState } from 'react';
import { addPasskey, listPasskeys, passkeysWork, removePasskey } from '../../api/passkeys';
import { Button, confirm, Empty, IconButton, Notice, Row, Screen, Section, toast, useFormat, useT } from '../../ui';
import { describeProblem, FetchState, useFetched } from './problems';
import { ProofSheet } from './ProofSheet';

function PasskeyRow({ passkey, onRemoved }) {
  const t = useT();
  const format = useFormat();
  const when = (instant) => `${format.fullDay(dayOf(instant))} ${format.time(instant)}`;
  const added = when(passkey.createdAt);

  async function remove() {
    const sure = await confirm({
      title: t('account.passkeys.removeTitle'),
      message: t('account.passkeys.removeMessage'),
      action: t('account.remove'),
      destructive: true,
    });
    if (sure) await removePasskey(passkey.id).then(onRemoved, (error) => toast(describeProblem(error)));
  }

  return (
    <Row
      title={t('account.passkeys.added', { when: added })}
      detail={
        passkey.usedAt ? t('account.passkeys.used', { when: when(passkey.usedAt) }) : t('account.passkeys.unused')
      }
      aside={
        <IconButton
          icon="trash-outline"
          tone="error"
          label={t('account.passkeys.remove', { when: added })}
          onPress={remove}
        />
      }
    />
  );
}

export function PasskeysScreen() {
  const t = useT();
  const query = useFetched('passkeys', listPasskeys);
  const { data: passkeys, refetch } = query;
  const [adding, setAdding] = useState(false);

  async function add(proof) {
    if (await addPasskey(proof)) await refetch();
    setAdding(false);
  }

  return (
    <Screen footer={passkeysWork() && <Button label={t('account.passkeys.add')} onPress={() => setAdding(true)} />}>
      {!passkeysWork() && <Notice message={t('account.passkeys.unavailable')} />}
      <FetchState query={query} />
      {passkeys?.length === 0 && (
        <Empty icon="key-outline" title={t('account.passkeys.none')} message={t('account.passkeys.about')} />
      )}
      {passkeys?.length > 0 && (
        <Section note={t('account.passkeys.about')}>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} onRemoved={() => refetch()} />
          ))}
        </Section>
      )}
      {adding && <ProofSheet send={add} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
