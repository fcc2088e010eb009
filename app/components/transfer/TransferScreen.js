import { IMPORT_LIMIT_MB } from '#domain/transfer/readTable.js';
import {
  Button,
  ButtonRow,
  go,
  Loading,
  Notice,
  PickList,
  Row,
  Screen,
  Section,
  Text,
  useFormat,
  useT,
} from '../../ui';
import { ExportSessionsSection } from './ExportSessionsSection';
import { ImportPreview } from './ImportPreview';
import { useImport } from './useImport';

function DateQuestion({ readings: { example, choices }, order, chooseOrder }) {
  const t = useT();
  const format = useFormat();
  return (
    <PickList
      title={t('transfer.whichDate', { example })}
      note={t('transfer.whichDateNote')}
      value={order}
      onChange={chooseOrder}
      options={choices.map((choice) => ({
        value: choice.order,
        label: format.fullDay(choice.day),
        detail: t(`transfer.orders.${choice.order}`),
      }))}
    />
  );
}

function PreviewScreen({ importing }) {
  const t = useT();
  const { step, name, rows, readings, plan, save, cancel } = importing;
  const count = plan?.newSessions.length;
  const footer = (
    <ButtonRow>
      <Button
        kind="outlined"
        label={t(count === 0 ? 'common.close' : 'common.cancel')}
        onPress={cancel}
        disabled={step === 'saving'}
      />
      {count > 0 && <Button label={t('transfer.import', { count })} busy={step === 'saving'} onPress={save} />}
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <Text heading variant="headline">
        {name}
      </Text>
      {readings.choices.length > 1 && <DateQuestion {...importing} />}
      {plan && <ImportPreview plan={plan} hasDepth={'depth' in rows[0]} />}
    </Screen>
  );
}

export function TransferScreen() {
  const t = useT();
  const importing = useImport();
  const { step, problem, row, added, pick } = importing;
  if (step === 'preview' || step === 'saving') return <PreviewScreen importing={importing} />;
  if (step === 'reading') {
    return (
      <Screen>
        <Loading label={t('transfer.reading')} />
      </Screen>
    );
  }

  return (
    <Screen>
      {step === 'refused' && (
        <Notice
          tone="error"
          title={t('transfer.refused')}
          message={t(`transfer.problems.${problem}`, { row, limit: IMPORT_LIMIT_MB })}
        />
      )}
      {step === 'done' && (
        <Notice tone="good" title={t('transfer.added', { count: added })}>
          <Button kind="outlined" label={t('transfer.seeSessions')} onPress={() => go('/sessions')} />
        </Notice>
      )}
      <Section title={t('transfer.importTitle')} note={t('transfer.importNote')}>
        <Row
          icon="download-outline"
          tone="primary"
          title={t('transfer.choose')}
          detail={t('transfer.sources')}
          onPress={pick}
        />
      </Section>
      <ExportSessionsSection />
    </Screen>
  );
}
