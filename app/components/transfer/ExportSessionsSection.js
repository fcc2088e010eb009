import { exportSessions } from '#domain/transfer/sessions/export.js';
import { useRecords } from '../../stores/records';
import { Section, useT } from '../../ui';
import { currentAccount } from './account';
import { ExportRow } from './ExportRow';

export function ExportSessionsSection({ title }) {
  const t = useT();
  const { length: count } = useRecords('session');
  return (
    <Section title={title} note={t('transfer.exportNote')}>
      <ExportRow
        title={t('transfer.export')}
        detail={count ? t('transfer.types.session', { count }) : t('transfer.noSessions')}
        disabled={!count}
        makeFile={(pacer) => exportSessions(currentAccount(), pacer)}
      />
    </Section>
  );
}
