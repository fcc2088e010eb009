import { useSyncStatus } from '../../api/sync';
import { useOnline } from '../../device/network';
import { records, useRecordsDamaged } from '../../stores/records';
import { Button, Notice, Progress, Row, Section, trySaving, useT } from '../../ui';
import { useKeptTexts } from './useKeptTexts';

function FirstSync() {
  const t = useT();
  const { progress, failure } = useSyncStatus();
  const online = useOnline();
  if (failure === 'storage_full') {
    return <Notice tone="warning" title={t('sync.full.title')} message={t('sync.full.message')} />;
  }
  if (progress === null) return null;
  const message = t(online && !failure ? 'sync.first.message' : 'sync.first.paused');
  return (
    <Notice icon="cloud-download" title={t('sync.first.title')} message={message}>
      <Progress label={t('sync.first.title')} value={progress} />
    </Notice>
  );
}

/** For the top of Home: what the student should know of their records. It is nearly always nothing. */
export function SyncNotices() {
  const t = useT();
  const kept = useKeptTexts().length;
  return (
    <>
      {useRecordsDamaged() && (
        <Notice tone="warning" title={t('sync.damaged.title')} message={t('sync.damaged.message')}>
          <Button kind="plain" label={t('common.dismiss')} onPress={() => trySaving(records.dismissDamage)} />
        </Notice>
      )}
      <FirstSync />
      {kept > 0 && (
        <Section>
          <Row icon="documents-outline" title={t('sync.kept.waiting', { count: kept })} to="/kept-texts" />
        </Section>
      )}
    </>
  );
}
