import { serverOrigin, serverSchema } from '#domain/accounts.js';
import { useState } from 'react';
import { chooseServer } from '../../api/auth';
import { serverUrl } from '../../api/http';
import { obstacleTo } from '../../device/server';
import { account } from '../../stores/account';
import { useDeviceValue } from '../../stores/deviceValues';
import { Button, ButtonRow, Field, Row, Section, Sheet, useForm, useT } from '../../ui';
import { VERBATIM } from './fields';

function ServerSheet({ onClose }) {
  const t = useT();
  const form = useForm({
    initialValues: { address: serverUrl() },
    schema: serverSchema,
    async onSubmit({ address }, { setFieldError }) {
      const origin = serverOrigin(address);
      if (await chooseServer(origin)) return onClose();
      const obstacle = obstacleTo(origin);
      setFieldError('address', t(obstacle ? `account.problems.${obstacle}` : 'account.server.silent'));
    },
  });

  return (
    <Sheet title={t('account.server.title')} onClose={onClose}>
      <Field
        {...form.field('address')}
        {...VERBATIM}
        label={t('account.server.address')}
        hint={t('account.server.hint')}
        inputMode="url"
        onSubmit={form.submit}
      />
      <ButtonRow>
        <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}

export function ServerSection() {
  const t = useT();
  const address = useDeviceValue(account, serverUrl);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Section note={address.startsWith('http:') ? t('account.server.unencrypted') : null}>
        <Row chevron title={t('account.server.title')} detail={address} onPress={() => setEditing(true)} />
      </Section>
      {editing && <ServerSheet onClose={() => setEditing(false)} />}
    </>
  );
}
