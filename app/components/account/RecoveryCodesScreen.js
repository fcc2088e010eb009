import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshUser, renewRecoveryCodes } from '../../api/profile';
import { useUser } from '../../stores/account';
import { Button, Row, Screen, Section, useT } from '../../ui';
import { ProofSheet } from './ProofSheet';
import { RecoveryCodes } from './RecoveryCodes';

export function RecoveryCodesScreen() {
  const t = useT();
  const user = useUser();
  const { data, refetch } = useQuery({ queryKey: ['account'], queryFn: refreshUser, gcTime: 0 });
  const [asking, setAsking] = useState(false);
  const [codes, setCodes] = useState(null);

  async function renew(proof) {
    setCodes(await renewRecoveryCodes(proof));
    setAsking(false);
    refetch();
  }

  if (codes) return <RecoveryCodes codes={codes} email={user?.email} onDone={() => setCodes(null)} />;

  return (
    <Screen footer={<Button label={t('account.codes.renew')} onPress={() => setAsking(true)} />}>
      <Section note={t('account.codes.note')}>
        <Row title={t('account.codes.left')} value={data?.recoveryCodesLeft ?? '–'} />
      </Section>
      {asking && <ProofSheet send={renew} onClose={() => setAsking(false)} />}
    </Screen>
  );
}
