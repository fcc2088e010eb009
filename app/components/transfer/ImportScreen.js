import { useSyncStatus } from '../../api/sync';
import { Button, go, Notice, Row, Screen, Section, useT } from '../../ui';
import { ExportSessionsSection } from './ExportRow';
import { JobSheet } from './JobProgress';
import { Preview } from './preview/Preview';
import { useImport } from './useImport';
import { countLines, KINDS } from './words';

function Done({ done: { kind, counts } }) {
  const t = useT();
  return (
    <Notice tone="good" title={t('transfer.done')} message={countLines(counts, t).join(t('transfer.separator'))}>
      <Button kind="outlined" label={t(`transfer.kinds.${kind}.see`)} onPress={() => go(KINDS[kind].shownAt)} />
    </Notice>
  );
}

export function ImportScreen() {
  const t = useT();
  const importing = useImport();
  const { plan, problem, row, limit, done, job, pick } = importing;
  // Records that have yet to arrive would look new, and a backup's older versions would then replace them.
  const isIncomplete = useSyncStatus(({ incomplete }) => incomplete);
  if (plan) return <Preview importing={importing} />;

  return (
    <Screen
      footer={
        <Button
          icon="download-outline"
          label={t('transfer.choose')}
          busy={Boolean(job.progress)}
          disabled={isIncomplete}
          onPress={pick}
        />
      }
    >
      {problem && (
        <Notice
          tone="error"
          title={t('transfer.refused')}
          message={t(`transfer.problems.${problem}`, { row, limit })}
        />
      )}
      {isIncomplete && <Notice message={t('transfer.waitForSync')} />}
      {done && <Done done={done} />}
      <Section title={t('transfer.importTitle')} note={t('transfer.importNote')}>
        {Object.entries(KINDS).map(([kind, { icon }]) => (
          <Row
            key={kind}
            icon={icon}
            tone="text"
            title={t(`transfer.kinds.${kind}.name`)}
            detail={t(`transfer.kinds.${kind}.from`)}
          />
        ))}
      </Section>
      <ExportSessionsSection title={t('transfer.exportTitle')} />
      <JobSheet title={t('transfer.title')} job={job} />
    </Screen>
  );
}
