import { exportSessions } from '#domain/transfer/sessions/export.js';
import { shareFile } from '../../device/files';
import { logError } from '../../stores/errorLog';
import { Row, Section, toast, useT } from '../../ui';
import { mayExport } from '../sync';
import { useRecords } from '../../stores/records';
import { JobSheet } from './JobProgress';
import { useJob } from './useJob';
import { currentAccount } from './account';

/** A row that hands the student the file which `makeFile(pacer)` resolves to. */
export function ExportRow({ makeFile, ...row }) {
  const t = useT();
  const job = useJob();

  async function share() {
    if (!(await mayExport())) return;
    try {
      const file = await job.run('writing', makeFile);
      if (file) await shareFile(file);
    } catch (error) {
      logError(error, 'export');
      toast(t('transfer.exportFailed'));
    }
  }

  return (
    <>
      <Row icon="share-outline" tone="primary" onPress={share} {...row} />
      <JobSheet title={row.title} job={job} />
    </>
  );
}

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
