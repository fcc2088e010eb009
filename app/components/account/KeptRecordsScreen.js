import { passwordSchema } from '#domain/accounts.js';
import { exportRecords } from '#domain/export.js';
import { pinWait } from '#domain/journal/pin.js';
import { createPacer } from '#domain/transfer/pacing.js';
import { useState } from 'react';
import { proofFor, readKeptRecords, sealedPassword, takeKeptRecords } from '../../api/keptRecords';
import { shareFile } from '../../device/files';
import { currentAccountKey, useUser } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { sealedPin, trySealed } from '../../stores/pin';
import { Button, Empty, go, Notice, Screen, Text, toast, trySaving, useForm, useT } from '../../ui';
import { PinPrompt } from '../privacy';
import { PasswordField } from './fields';
import { KeptAccounts, nameOfKept, useKeptAccounts } from './KeptAccounts';

function AskPassword({ kept, onProved }) {
  const t = useT();
  const sealed = sealedPassword.of(kept.key);
  const form = useForm({
    initialValues: { password: '' },
    schema: passwordSchema,
    onSubmit({ password }, { setFieldError }) {
      if (trySealed(sealed, password)) return onProved();
      const count = Math.ceil(pinWait(sealed.get(), Date.now()) / 60_000);
      setFieldError('password', count ? t('privacy.wait', { count }) : t('account.local.wrongPassword'));
    },
  });

  return (
    <Screen footer={<Button label={t('account.proof.action')} onPress={form.submit} />}>
      <Text>{t('account.local.askPassword', { email: kept.email })}</Text>
      <PasswordField {...form.field('password')} autoComplete="off" onSubmit={form.submit} />
    </Screen>
  );
}

async function exportKept({ key, userId, email }) {
  const kept = { user: { id: userId, email }, records: await readKeptRecords(key), now: Date.now() };
  await shareFile(await exportRecords(kept, createPacer()));
}

function Choices({ kept }) {
  const t = useT();
  const user = useUser();
  const [taking, setTaking] = useState(false);

  async function take() {
    setTaking(true);
    await trySaving(async () => {
      await takeKeptRecords(kept.key, currentAccountKey());
      toast(t('account.local.taken'));
      go('/', { replace: true });
    });
    setTaking(false);
  }

  const footer = (
    <>
      {user && <Button label={t('account.local.take')} busy={taking} onPress={take} />}
      <Button
        kind={user ? 'outlined' : 'filled'}
        icon="share-outline"
        label={t('account.local.export')}
        onPress={() => trySaving(() => exportKept(kept))}
      />
    </>
  );
  const message = user ? t('account.local.takeInto', { email: user.email }) : t('account.local.signInToTake');
  return (
    <Screen footer={footer}>
      <Empty icon="archive-outline" title={nameOfKept(kept)} message={message} />
    </Screen>
  );
}

/** The password first, then the PIN if there is one, and only then what can be done with the records. */
function Kept({ kept }) {
  const t = useT();
  const pin = sealedPin.of(kept.key);
  const sealed = useDeviceValue(pin);
  const [proof, setProof] = useState(() => proofFor(kept));
  const [needsPin, setNeedsPin] = useState(sealed !== null);

  function tryPin(digits) {
    const opens = trySealed(pin, digits);
    setNeedsPin(!opens);
    return opens;
  }

  if (proof === 'password') return <AskPassword kept={kept} onProved={() => setProof('nothing')} />;
  if (proof === 'nothing' && !(needsPin && sealed)) return <Choices kept={kept} />;
  return (
    <Screen>
      {proof === 'email' ? (
        <Notice message={t('account.local.needsEmail', { email: kept.email })} />
      ) : (
        <PinPrompt title={t('privacy.title')} message={t('account.local.askPin')} sealed={sealed} onTry={tryPin} />
      )}
    </Screen>
  );
}

export function KeptRecordsScreen({ route }) {
  const t = useT();
  const accounts = useKeptAccounts();
  const kept = accounts.find(({ key }) => key === route.params?.of);
  if (kept) return <Kept key={kept.key} kept={kept} />;

  return (
    <Screen>
      <KeptAccounts link={route.name} />
      {accounts.length === 0 && <Empty icon="archive-outline" title={t('account.local.none')} />}
    </Screen>
  );
}
