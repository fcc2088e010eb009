import { useRecords } from '../../../stores/records';
import { Empty, Page, Row, Section, Text, useT } from '../../../ui';
import { DrillOffer, useReturningKinds } from '../drill/DrillOffer';
import { changeWords } from '../result/CorrectionRow';
import { Trend } from './Trend';

function Returning() {
  const t = useT();
  const { of, kinds } = useReturningKinds();
  return (
    <Section title={t('essay.progress.returning')}>
      {kinds.map(({ kind, essays, errors: [newest] }) => (
        <Row key={kind} title={t(`essay.kinds.${kind}.name`)} detail={t('essay.progress.inEssays', { essays, of })}>
          <Text bold variant="callout" style={{ marginTop: 6 }}>
            {changeWords(newest.correction, t)}
          </Text>
          <Text variant="callout">{t(`essay.kinds.${kind}.tip`)}</Text>
        </Row>
      ))}
      {!kinds.length && (
        <Row tone="secondary" title={t(of > 1 ? 'essay.progress.noneReturn' : 'essay.progress.oneEssay')} />
      )}
    </Section>
  );
}

export function Progress() {
  const t = useT();
  const grades = useRecords('essayGrade');
  return (
    <Page>
      {grades.length > 1 ? (
        <>
          <Trend grades={grades} />
          <DrillOffer />
          <Returning />
        </>
      ) : (
        <Empty icon="trending-up" title={t('essay.progress.empty')} message={t('essay.progress.emptyWhy')} />
      )}
    </Page>
  );
}
