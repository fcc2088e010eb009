import { shareFile } from '../../device/files';
import { logError } from '../../stores/errorLog';
import { Row, toast, useT } from '../../ui';
import { mayExport } from '../sync';
import { JobSheet } from './JobProgress';
import { useJob } from './useJob';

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
