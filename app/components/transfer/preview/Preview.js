import { Button, ButtonRow, Card, Notice, Screen, Segments, Text, useT } from '../../../ui';
import { JobProgress, JobSheet } from '../JobProgress';
import { KINDS } from '../words';
import { Added } from './Added';
import { Columns } from './Columns';
import { Options } from './Options';
import { Questions } from './Questions';
import { Skipped } from './Skipped';

function FileCard({ file: { name, kind, app, isGuess }, readAs }) {
  const t = useT();
  const options = ['sessions', 'cards'].map((value) => ({ value, label: t(`transfer.kinds.${value}.name`) }));
  return (
    <Card>
      <Text heading variant="headline">
        {app ? t(`transfer.apps.${app}`) : t(`transfer.kinds.${kind}.file`)}
      </Text>
      <Text variant="callout" tone="secondary">
        {isGuess ? `${name}\n${t('transfer.guess')}` : name}
      </Text>
      {isGuess && <Segments label={t('transfer.readAs')} options={options} value={kind} onChange={readAs} />}
    </Card>
  );
}

function Footer({ file, plan, job: { progress }, unfinished, save, cancel }) {
  const t = useT();
  const { type } = KINDS[file.kind];
  const count = (type ? plan.counts[type] : plan.changes.length) ?? 0;
  const isSaving = progress?.stage === 'saving';
  const label = unfinished ? t('transfer.addRest') : t(`transfer.kinds.${file.kind}.add`, { count });
  const hasNothing = plan.isReady && !count;
  return (
    <>
      {progress?.isSlow && !isSaving && <JobProgress progress={progress} />}
      <ButtonRow inline>
        <Button
          kind="outlined"
          label={t(hasNothing || unfinished ? 'common.close' : 'common.cancel')}
          onPress={cancel}
          disabled={isSaving}
        />
        {!hasNothing && (
          <Button
            label={plan.isReady ? label : t('common.add')}
            busy={isSaving}
            disabled={!plan.isReady || Boolean(progress)}
            onPress={save}
          />
        )}
      </ButtonRow>
    </>
  );
}

/** What a file is and what it will add, with all that the student can say about how it is read. */
export function Preview({ importing }) {
  const t = useT();
  const { file, plan, choices, choose, unfinished, job } = importing;
  const parts = { file, plan, choices, choose };
  const hasNoSubject = file.kind === 'sessions' && plan.changes.length > 0 && !('subject' in plan.columns.taken);
  return (
    <Screen footer={<Footer {...importing} />}>
      <FileCard {...importing} />
      {unfinished && <Notice tone="warning" message={t('transfer.unfinished')} />}
      {plan.missing && <Notice tone="warning" message={t(`transfer.missing.${plan.missing}`)} />}
      {hasNoSubject && (
        <Notice tone="warning" message={t('transfer.noSubject', { name: t('transfer.unnamedSubject') })} />
      )}
      <Questions {...parts} />
      {plan.isReady && <Added file={file} plan={plan} />}
      <Options {...parts} />
      {plan.skipped.length > 0 && <Skipped skipped={plan.skipped} />}
      {plan.columns && (
        <Columns
          columns={plan.columns}
          taken={choices.columns ?? plan.columns.taken}
          onChange={(columns) => choose({ columns })}
        />
      )}
      {job.progress?.stage === 'saving' && <JobSheet title={t('transfer.title')} job={job} />}
    </Screen>
  );
}
