import { useState } from 'react';
import { deleteAccount } from '../../api/erase';
import { useUser } from '../../stores/account';
import { Button, Notice, Row, Screen, Section, Text, useT } from '../../ui';
import { ProofSheet } from './ProofSheet';

export function DeleteAccountScreen() {
  const t = useT();
  const user = useUser();
  const [asking, setAsking] = useState(false);

  return (
    <Screen footer={<Button destructive label={t('account.delete.action')} onPress={() => setAsking(true)} />}>
      <Notice
        tone="warning"
        title={t('account.delete.warning')}
        message={t('account.delete.what', { email: user?.email })}
      />
      <Text variant="callout" tone="secondary">
        {t('account.delete.elsewhere')}
      </Text>
      <Section>
        <Row icon="share-outline" title={t('account.delete.exportFirst')} to="/settings/export" />
      </Section>
      {asking && (
        <ProofSheet
          destructive
          title={t('account.delete.question')}
          action={t('account.delete.confirm')}
          send={deleteAccount}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
