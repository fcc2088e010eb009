import { exportSessions } from '#domain/transfer/exportSessions.js';
import { shareFile } from '../../device/files';
import { records, useRecords } from '../../stores/records';
import { Row, Section, toast, useT } from '../../ui';
import { currentShelf } from '../books';
import { currentSubjects } from '../subjects';
import { mayExport } from '../sync';

const account = () => ({ subjects: currentSubjects(), shelf: currentShelf(), followUps: records.list('followUp') });

export function ExportSessionsSection() {
  const t = useT();
  const sessions = useRecords('session');

  async function share() {
    if (!(await mayExport())) return;
    const file = exportSessions(records.list('session'), account(), Date.now());
    await shareFile(file).catch(() => toast(t('transfer.exportFailed')));
  }

  return (
    <Section title={t('transfer.exportTitle')} note={t('transfer.exportNote')}>
      <Row
        icon="share-outline"
        tone="primary"
        title={t('transfer.export')}
        detail={sessions.length ? t('transfer.sessions', { count: sessions.length }) : t('transfer.noSessions')}
        disabled={!sessions.length}
        onPress={share}
      />
    </Section>
  );
}
